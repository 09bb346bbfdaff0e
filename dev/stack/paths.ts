import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const PHONE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/phone');

import express from 'express';
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

import { hashFiles, runIfChanged } from './build-cache';
import { runProcess, startProcess, type ChildProcess } from './child-process';
import { listenOnLoopback, type HttpServer } from './http-server';
import { CACHE_DIRECTORY, PHONE_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';

const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');
const PREVIEW_INPUT_DIRECTORIES = ['src', 'assets', 'dev/preview', 'dev/feed-server'];

/** A web worker must come from the page's origin, so the preview serves MapLibre's itself. */
async function copyMapWorker(): Promise<void> {
  await cp(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    path.join(PREVIEW_DIRECTORY, 'public/maplibre/worker.mjs'),
  );
}

export async function startPreviewBundler(
  port: number,
  urls: { apiUrl: string; feedServerUrl: string },
): Promise<ChildProcess> {
  await copyMapWorker();
  return startProcess(EXPO_CLI, ['start', '--web', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: urls.apiUrl, EXPO_PUBLIC_FEED_SERVER_URL: urls.feedServerUrl },
    isAttached: true,
  });
}

export function startPhoneBundler(port: number, apiUrl: string): ChildProcess {
  return startProcess(EXPO_CLI, ['start', '--port', String(port)], {
    cwd: PHONE_DIRECTORY,
    env: { API_URL: apiUrl },
    isAttached: true,
  });
}

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((file) => !file.includes('.expo'));
}

/** Builds the preview for production, unless its sources are unchanged since the last export. */
export async function exportPreview(): Promise<void> {
  await copyMapWorker();
  const sourceFiles = await Promise.all(
    PREVIEW_INPUT_DIRECTORIES.map((directory) => listFiles(path.join(ROOT_DIRECTORY, directory))),
  );
  const lockFile = path.join(ROOT_DIRECTORY, 'package-lock.json');

  await runIfChanged('preview', await hashFiles([lockFile, ...sourceFiles.flat().sort()]), () =>
    runProcess(
      EXPO_CLI,
      ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY],
      { cwd: PREVIEW_DIRECTORY, env: { EXPO_OFFLINE: '1' } },
    ),
  );
}

export function serveExportedPreview(): Promise<HttpServer> {
  return listenOnLoopback(express().use(express.static(EXPORT_DIRECTORY)), 0);
}

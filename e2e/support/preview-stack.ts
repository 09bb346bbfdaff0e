import path from 'node:path';

import { serveExportedPreview } from '../../dev/stack/expo';
import { startTestStack, type TestStack } from '../../dev/stack/test-stack';

export type DatasetName = 'sample' | 'batignolles';
export type PreviewStack = TestStack & { previewUrl: string };

/** Returns undefined for the sample, and for real data while TEST_DATA_DIRECTORY is unset. */
export function getDataDirectory(dataset: DatasetName): string | undefined {
  const testDataDirectory = process.env.TEST_DATA_DIRECTORY;
  if (dataset === 'sample' || !testDataDirectory) return undefined;
  return path.resolve(testDataDirectory, dataset);
}

/** Starts a test stack for the preview at PREVIEW_URL or, by default, for `exportPreview`'s output. */
export async function startPreviewStack(dataDirectory?: string): Promise<PreviewStack> {
  const preview = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, stop: async () => {} }
    : await serveExportedPreview();

  try {
    const stack = await startTestStack({
      dataDirectory,
      corsOrigins: [new URL(preview.url).origin],
    });
    return { ...stack, previewUrl: preview.url, stop: () => stack.stop().finally(preview.stop) };
  } catch (error) {
    await preview.stop();
    throw error;
  }
}

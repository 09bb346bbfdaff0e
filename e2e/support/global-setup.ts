import { getDataDirectory } from './preview-stack';
import { prepareDataset } from '../../dev/stack/dataset';
import { exportPreview } from '../../dev/stack/expo';
import { checkServerInstalled } from '../../dev/stack/prerequisites';

/** Builds what the workers share, outside any test's timeout. */
export default async function setUpTestRun(): Promise<void> {
  checkServerInstalled();
  const dataDirectories = new Set([getDataDirectory('sample'), getDataDirectory('batignolles')]);
  for (const dataDirectory of dataDirectories) await prepareDataset(dataDirectory);
  if (!process.env.PREVIEW_URL) await exportPreview();
}

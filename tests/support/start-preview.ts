import { startPreviewServer } from '../../scripts/preview/preview-server';

export default async function startPreview() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}

export default function stopPreview() {
  globalThis.previewServer.stop();
}

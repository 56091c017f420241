export function createTestAttachmentAdapters() {
  return {};
}

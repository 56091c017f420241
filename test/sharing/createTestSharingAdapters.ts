export function createTestSharingAdapters() {
  return {};
}

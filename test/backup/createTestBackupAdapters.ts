export function createTestBackupAdapters() {
  return {};
}

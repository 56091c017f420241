export function createTestSystemAdapters() {
  return {};
}

export function createTestCalendarAdapters() {
  return {};
}

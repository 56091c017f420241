export function SystemEntryPoints(): null {
  return null;
}

export function SharingSettings(): null {
  return null;
}

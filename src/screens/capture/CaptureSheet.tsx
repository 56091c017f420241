export function CaptureSheet(): null {
  return null;
}

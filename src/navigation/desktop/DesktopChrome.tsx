/** The menu bar and the keyboard shortcuts belong to the desktop build. */
export function DesktopChrome(): null {
  return null;
}

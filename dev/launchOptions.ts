const STORAGE_KEY = "launchOptions";
const OPTION_NAMES = ["profile", "now", "controls", "sharingUrl"];

export type LaunchOptions = {
  /** `?profile=empty` starts as a new install does. Each profile has a database of its own. */
  profile: "sample" | "empty";
  /** `?now=2027-01-13T10:00` sets the simulated clock. */
  startTime: Date;
  /** `?controls=hidden` hides the button that opens the simulator. */
  showsControls: boolean;
  /** `?sharingUrl=` overrides the sharing server's address; `none` starts as a build without one. */
  sharingUrl: string | null;
};

/** Reads the options from the URL. They last for the tab's session, since navigation rewrites the URL. */
export function readLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);
  const options = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? "");
  for (const name of OPTION_NAMES) {
    const value = url.searchParams.get(name);
    if (value !== null) options.set(name, value);
    url.searchParams.delete(name);
  }
  sessionStorage.setItem(STORAGE_KEY, options.toString());
  history.replaceState(history.state, "", url);
  return {
    profile: options.get("profile") === "empty" ? "empty" : "sample",
    startTime: new Date(options.get("now") ?? Date.now()),
    showsControls: options.get("controls") !== "hidden",
    sharingUrl: options.get("sharingUrl"),
  };
}

export type Unsubscribe = () => void;

export type Clock = { getNow: () => Date };

export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type DeviceLocale = {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** Null when the locale's default applies. */
  uses24HourClock: boolean | null;
};

export type AppVisibility = "foreground" | "background";

export type Lifecycle = {
  subscribeToVisibility: (listener: (visibility: AppVisibility) => void) => Unsubscribe;
};

export type HapticEffect = "tick" | "hold" | "drop";

export type PermissionStatus = "granted" | "denied" | "undetermined";

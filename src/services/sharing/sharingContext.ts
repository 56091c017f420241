import type { Core } from "../core";
import type { SharingApi } from "./sharingApi";
import type { SharingPreferences } from "./sharingPreferences";

export type SharingContext = { core: Core; api: SharingApi; preferences: SharingPreferences };

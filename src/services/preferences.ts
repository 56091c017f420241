import { z } from "zod";

import type { Core } from "./core";

const APPEARANCE_KEY = "appearance";
const CHARACTER_SHORTCUTS_KEY = "hasCharacterShortcuts";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");

export type Appearance = z.infer<typeof appearanceSchema>;

async function writePreference({ adapters, invalidations }: Core, key: string, value: string): Promise<void> {
  await adapters.keyValueStore.setItem(key, value);
  invalidations.emit(["preferences"]);
}

export async function readAppearance({ adapters }: Core): Promise<Appearance> {
  return appearanceSchema.parse(await adapters.keyValueStore.getItem(APPEARANCE_KEY));
}

export function writeAppearance(core: Core, appearance: Appearance): Promise<void> {
  return writePreference(core, APPEARANCE_KEY, appearance);
}

export async function readHasCharacterShortcuts({ adapters }: Core): Promise<boolean> {
  return (await adapters.keyValueStore.getItem(CHARACTER_SHORTCUTS_KEY)) !== "false";
}

export function writeHasCharacterShortcuts(core: Core, isOn: boolean): Promise<void> {
  return writePreference(core, CHARACTER_SHORTCUTS_KEY, String(isOn));
}

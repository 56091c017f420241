import { z } from "zod";

import type { Core } from "./core";

const APPEARANCE_KEY = "appearance";

const appearanceSchema = z.enum(["system", "light", "dark"]).catch("system");

export type Appearance = z.infer<typeof appearanceSchema>;

export async function readAppearance({ adapters }: Core): Promise<Appearance> {
  return appearanceSchema.parse(await adapters.keyValueStore.getItem(APPEARANCE_KEY));
}

export async function writeAppearance(
  { adapters, invalidations }: Core,
  appearance: Appearance,
): Promise<void> {
  await adapters.keyValueStore.setItem(APPEARANCE_KEY, appearance);
  invalidations.emit(["preferences"]);
}

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

import type { HapticEffect } from "../types/adapters/device";

const IMPACT_STYLES: Record<HapticEffect, ImpactFeedbackStyle> = {
  tick: ImpactFeedbackStyle.Light,
  hold: ImpactFeedbackStyle.Medium,
  drop: ImpactFeedbackStyle.Soft,
};

export function playHaptic(effect: HapticEffect): void {
  // A device without a vibration motor rejects, and there is nothing to do about it.
  if (Platform.OS !== "web") impactAsync(IMPACT_STYLES[effect]).catch(() => undefined);
}

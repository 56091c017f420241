import { advanceHybridClock, stampChanges } from "../../../database/hybridClockState";
import { createChange } from "../../../domain/changes";
import type { HybridTimestamp } from "../../../types/changes";
import type { CommandContext } from "../../core";

/** Returns a timestamp later than any that this device has seen, and advances the clock to it. */
export async function takeTimestamp({ transaction, now }: CommandContext): Promise<HybridTimestamp> {
  const stamped = await stampChanges(transaction, [createChange("task", "", { deletedAt: null })], now);
  await advanceHybridClock(transaction, stamped);
  return stamped[0]?.timestamps.deletedAt ?? "";
}

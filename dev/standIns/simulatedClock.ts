import type { Clock } from "../../src/types/adapters/device";

export type SimulatedClock = Clock & { advanceMinutes: (minuteCount: number) => void };

export function createSimulatedClock(startTime: Date, { isRunning }: { isRunning: boolean }): SimulatedClock {
  const createdAt = Date.now();
  let advancedMs = 0;
  return {
    getNow: () => new Date(startTime.getTime() + advancedMs + (isRunning ? Date.now() - createdAt : 0)),
    advanceMinutes: (minuteCount) => {
      advancedMs += minuteCount * 60_000;
    },
  };
}

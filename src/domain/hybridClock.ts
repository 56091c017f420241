import type { HybridTimestamp } from "../types/changes";

const MILLISECOND_DIGITS = 15;
const COUNTER_DIGITS = 5;
const MAX_COUNTER = 10 ** COUNTER_DIGITS - 1;

function formatTimestamp(milliseconds: number, counter: number, nodeId: string): HybridTimestamp {
  return [
    String(milliseconds).padStart(MILLISECOND_DIGITS, "0"),
    String(counter).padStart(COUNTER_DIGITS, "0"),
    nodeId,
  ].join("-");
}

/**
 * Returns a timestamp for `nodeId` that sorts after `latest`, the highest one that this device has seen.
 * It follows `now` unless a clock has run ahead, in which case only the counter advances.
 */
export function createNextTimestamp(
  latest: HybridTimestamp | null,
  now: Date,
  nodeId: string,
): HybridTimestamp {
  const [milliseconds = 0, counter = 0] = latest?.split("-").map(Number) ?? [];
  if (now.getTime() > milliseconds) return formatTimestamp(now.getTime(), 0, nodeId);
  if (counter < MAX_COUNTER) return formatTimestamp(milliseconds, counter + 1, nodeId);
  return formatTimestamp(milliseconds + 1, 0, nodeId);
}

/** Maps `timestamp` into 1970, so that it sorts before any edit's. Backdated ones keep their order, to the second. */
export function backdateTimestamp(timestamp: HybridTimestamp): HybridTimestamp {
  const [milliseconds, counter, nodeId = ""] = timestamp.split("-");
  return formatTimestamp(Math.floor(Number(milliseconds) / 1000), Number(counter), nodeId);
}

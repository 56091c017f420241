import { MAX_BATCH_CHANGES, MAX_BODY_BYTES } from "./limits";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; dividing by 4 leaves room for the envelope. */
const MAX_BATCH_LENGTH = MAX_BODY_BYTES / 4;

/** Returns the longest prefix of `items` that fits one request or response, and at least one item. */
export function takeBatch<Item>(items: Item[]): Item[] {
  const batch: Item[] = [];
  let length = 0;
  for (const item of items.slice(0, MAX_BATCH_CHANGES)) {
    length += JSON.stringify(item).length;
    if (length > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

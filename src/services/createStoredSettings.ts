import type { z } from "zod";

import type { Core, Topic } from "./core";
import { createSerialQueue } from "../domain/createSerialQueue";

export type StoredSettings<Settings> = {
  read: () => Promise<Settings>;
  /** Stores `values` over the current ones, and refreshes the queries on the topic. */
  update: (values: Partial<Settings>) => Promise<void>;
};

/** A service's settings on this device, stored under its topic's name. Each field of `schema` has a default. */
export function createStoredSettings<Settings extends object>(
  { adapters, invalidations }: Core,
  topic: Topic,
  schema: z.ZodType<Settings>,
): StoredSettings<Settings> {
  const enqueue = createSerialQueue();

  async function read(): Promise<Settings> {
    return schema.parse(JSON.parse((await adapters.keyValueStore.getItem(topic)) ?? "{}"));
  }

  function update(values: Partial<Settings>): Promise<void> {
    return enqueue(async () => {
      await adapters.keyValueStore.setItem(topic, JSON.stringify({ ...(await read()), ...values }));
      invalidations.emit([topic]);
    });
  }

  return { read, update };
}

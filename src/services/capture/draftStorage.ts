import type { CaptureDraft } from "../../domain/captureDraft/draft";
import type { KeyValueStore } from "../../types/adapters/device";

const DRAFT_KEY = "captureDraft";

export async function readDraft(store: KeyValueStore): Promise<CaptureDraft | null> {
  return JSON.parse((await store.getItem(DRAFT_KEY)) ?? "null") as CaptureDraft | null;
}

export function writeDraft(store: KeyValueStore, draft: CaptureDraft): Promise<void> {
  return draft.text === "" ? store.removeItem(DRAFT_KEY) : store.setItem(DRAFT_KEY, JSON.stringify(draft));
}

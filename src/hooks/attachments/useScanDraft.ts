import { useState } from "react";

import { ATTACH_FAILED_MESSAGE } from "./useAttachFiles";
import type { RunPicker } from "./usePickers";
import { preparePages } from "../../services/attachments/preparePages";
import type { PageImage, Picker } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

type DraftContent = { pages: PageImage[]; name: string; error: string | null };

/** The pages of a scan that has not been saved. */
export type ScanDraft = DraftContent & {
  /** False while a picker is open, since on iOS the sheet would cover it. */
  isVisible: boolean;
  isPreparing: boolean;
  setName: (name: string) => void;
  addPages: (picker: Picker) => Promise<void>;
  removePage: (page: PageImage) => void;
  /** When the scan cannot be saved, the draft comes back with the reason. */
  save: (name: string) => Promise<void>;
  discard: () => void;
};

const EMPTY_DRAFT: DraftContent = { pages: [], name: "", error: null };

export function useScanDraft(owner: AttachmentOwner, runPicker: RunPicker): ScanDraft {
  const { adapters, attachments } = useRuntime();
  const { documents } = adapters.attachments;
  const { showMessage, describeError } = useFeedback();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [activity, setActivity] = useState<"none" | "picking" | "preparing">("none");

  function releasePages(pages: PageImage[]): void {
    pages.forEach((page) => documents.deleteTemporaryFile(page.uri));
  }

  async function addPages(picker: Picker): Promise<void> {
    setActivity("picking");
    const files = await runPicker(picker, "No pages were added.");
    if (files.length > 0) {
      setActivity("preparing");
      const { images, error } = await preparePages(documents, files, draft.pages.length);
      setDraft((current) => ({ ...current, pages: [...current.pages, ...images], error }));
    }
    setActivity("none");
  }

  function removePage(page: PageImage): void {
    setDraft((current) => ({
      ...current,
      pages: current.pages.filter((other) => other !== page),
      error: null,
    }));
    releasePages([page]);
  }

  async function save(name: string): Promise<void> {
    const { pages } = draft;
    setDraft(EMPTY_DRAFT);
    // The row that shows the progress may be scrolled out of view.
    showMessage("Saving the scan…");
    try {
      const outcome = await attachments.attachScan(owner, name, pages);
      showMessage(outcome === "attached" ? "Scan attached" : "Scan canceled");
      releasePages(pages);
    } catch (error) {
      const message = describeError(error, ATTACH_FAILED_MESSAGE);
      // The toast reaches a user who has left the screen meanwhile.
      showMessage(message);
      setDraft((current) => ({ name, pages: [...pages, ...current.pages], error: message }));
    }
  }

  function discard(): void {
    setDraft(EMPTY_DRAFT);
    releasePages(draft.pages);
  }

  const isPreparing = activity === "preparing";
  const hasContent = draft.pages.length > 0 || draft.error !== null;
  return {
    ...draft,
    isVisible: isPreparing || (activity === "none" && hasContent),
    isPreparing,
    setName: (name) => setDraft((current) => ({ ...current, name })),
    addPages,
    removePage,
    save,
    discard,
  };
}

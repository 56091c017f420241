import { useEffect, useRef, useState } from "react";

import {
  addSharedContent,
  EMPTY_SHARE_DRAFT,
  findFileError,
  hasSharedContent,
  type ShareDraft,
} from "../../domain/system/shareDraft";
import { notesSchema, parseText, titleSchema } from "../../domain/text/textFields";
import { createEntity } from "../../services/commands/entityCommands";
import type { Command } from "../../services/core";
import type { IncomingShareAdapter } from "../../types/adapters/system";
import { useFeedback } from "../useFeedback";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

type IncomingShare = {
  /** Null when nothing was shared. */
  draft: ShareDraft | null;
  isSaving: boolean;
  /** Set once the task and its attachments are saved. */
  savedTaskId: string | null;
  editDraft: (fields: Partial<ShareDraft>) => void;
  saveDraft: () => Promise<void>;
  discardDraft: () => void;
};

function receiveShare(draft: ShareDraft | null, shares: IncomingShareAdapter | null): ShareDraft | null {
  const content = shares?.readContent();
  return content && hasSharedContent(content) ? addSharedContent(draft ?? EMPTY_SHARE_DRAFT, content) : draft;
}

function createTaskFromDraft(taskId: string, { files, title, notes, ...fields }: ShareDraft): Command {
  return (context) => {
    const texts = { title: parseText(titleSchema, title), notes: parseText(notesSchema, notes) };
    return createEntity("task", taskId, { ...fields, ...texts })(context);
  };
}

/** Holds what another app shared as a draft. Nothing is written before saveDraft. */
export function useIncomingShare(): IncomingShare {
  const { adapters, attachments } = useRuntime();
  const { incomingShares } = adapters.system;
  const runCommand = useRunCommand();
  const { showError } = useFeedback();
  const [draft, setDraft] = useState(() => receiveShare(null, incomingShares));
  const [isSaving, setIsSaving] = useState(false);
  const [savedTaskId, setSavedTaskId] = useState<string | null>(null);
  // A second tap can arrive before `isSaving` has disabled the button.
  const hasSaveStartedRef = useRef(false);

  useEffect(
    () =>
      incomingShares?.subscribeToShares(() => setDraft((current) => receiveShare(current, incomingShares))),
    [incomingShares],
  );

  async function attachFiles(ownerId: string, { files }: ShareDraft): Promise<void> {
    for (const file of files.filter((candidate) => findFileError(candidate) === null)) {
      await attachments
        .attachFile({ ownerType: "task", ownerId }, file)
        .catch((error) => showError(error, `“${file.name}” couldn’t be attached.`));
    }
  }

  async function saveDraft(): Promise<void> {
    if (draft === null || hasSaveStartedRef.current) return;
    hasSaveStartedRef.current = true;
    setIsSaving(true);
    const taskId = adapters.createId();
    if (await runCommand(createTaskFromDraft(taskId, draft))) {
      await attachFiles(taskId, draft);
      incomingShares?.clearContent();
      setSavedTaskId(taskId);
    } else {
      hasSaveStartedRef.current = false;
      setIsSaving(false);
    }
  }

  return {
    draft,
    isSaving,
    savedTaskId,
    editDraft: (fields) => setDraft((current) => current && { ...current, ...fields }),
    saveDraft,
    discardDraft: () => incomingShares?.clearContent(),
  };
}

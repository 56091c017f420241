import { useMemo } from "react";

import type { DateOrder } from "../../domain/capture/types";
import type { CaptureDraft } from "../../domain/captureDraft/draft";
import { type CapturePreview, previewDraft } from "../../domain/captureDraft/previewDraft";
import { useGetListIdsByTitleQuery } from "../../store/queries/capture";
import { useLists } from "../lists/useLists";
import { useNow } from "../useNow";

/** Parses `draft`. When some of its titles were filed before, it parses again with their lists. */
export function useCapturePreview(draft: CaptureDraft, dateOrder: DateOrder): CapturePreview {
  const lists = useLists();
  const now = useNow();
  const context = useMemo(() => ({ now, lists, dateOrder, isPartial: true }), [now, lists, dateOrder]);
  const firstPreview = useMemo(() => previewDraft(draft, context), [draft, context]);
  const { data: earlierEntries } = useGetListIdsByTitleQuery(firstPreview.rows.map(({ title }) => title));
  return useMemo(
    () =>
      earlierEntries?.length
        ? previewDraft(draft, { ...context, listIdsByTitle: new Map(earlierEntries) })
        : firstPreview,
    [draft, context, earlierEntries, firstPreview],
  );
}

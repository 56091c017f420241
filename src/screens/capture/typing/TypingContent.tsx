import { type ReactElement, type RefObject, useState } from "react";

import { Chip, ChipGroup } from "../../../components/base/Chip";
import type { TextInputHandle } from "../../../components/inputs/TextInput";
import type { CaptureRowType } from "../../../domain/captureDraft/draft";
import { suggestLists } from "../../../domain/captureDraft/listSuggestions";
import { replaceDraftText } from "../../../domain/captureDraft/replaceDraftText";
import { rejectRange } from "../../../domain/captureDraft/rowEdits";
import type { Capture } from "../../../hooks/capture/useCapture";
import { useLists } from "../../../hooks/lists/useLists";
import { listHighlights } from "../highlights";
import { DictationNotice } from "./DictationNotice";
import { HighlightingInput } from "./HighlightingInput";

const PLACEHOLDERS: Record<CaptureRowType | "auto", string> = {
  auto: "What’s on your mind?",
  task: "What needs doing, and when?",
  event: "What’s happening, and when?",
  note: "A title, then your note",
  question: "What do you need to find out?",
};

type Props = { capture: Capture; inputRef: RefObject<TextInputHandle | null> };

export function TypingContent({ capture, inputRef }: Props): ReactElement {
  const { draft, preview, notice, setDraft, save } = capture;
  const lists = useLists();
  // Counted from the end of the text, where typing does not change it.
  const [caretOffset, setCaretOffset] = useState(0);
  const suggestions =
    draft.forcedType === "note" ? [] : suggestLists(draft.text, draft.text.length - caretOffset, lists);

  function completeListName(completedText: string): void {
    setDraft(replaceDraftText(draft, completedText));
    inputRef.current?.focus();
  }

  return (
    <>
      {notice && <DictationNotice notice={notice} />}
      <HighlightingInput
        ref={inputRef}
        label="What to add"
        placeholder={PLACEHOLDERS[draft.forcedType ?? "auto"]}
        text={draft.text}
        highlights={listHighlights(draft.text, preview.rows)}
        onChangeText={(text) => setDraft(replaceDraftText(draft, text))}
        onCaretOffsetChange={setCaretOffset}
        onHighlightPress={(highlight) => setDraft(rejectRange(draft, highlight))}
        onSubmit={draft.forcedType === "note" ? undefined : () => void save()}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(({ list, completedText }) => (
            <Chip
              key={list.id}
              text={list.name}
              label={`Add to ${list.name}`}
              dotColor={list.color}
              onPress={() => completeListName(completedText)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

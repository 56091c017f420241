import type { IconName } from "../../components/base/Icon";
import type { CaptureRowType } from "../../domain/captureDraft/draft";
import type { Tone } from "../../theme";

/** In the order of the type picker. */
export const ROW_TYPE_STYLES: Record<CaptureRowType, { label: string; icon: IconName; tone: Tone }> = {
  task: { label: "Task", icon: "checkbox-outline", tone: "neutral" },
  event: { label: "Event", icon: "calendar-outline", tone: "accent" },
  note: { label: "Note", icon: "document-text-outline", tone: "success" },
  question: { label: "Question", icon: "help-circle-outline", tone: "question" },
};

export const ROW_TYPES = Object.keys(ROW_TYPE_STYLES) as CaptureRowType[];

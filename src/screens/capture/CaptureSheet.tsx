import { type ReactElement, useRef } from "react";

import { CaptureFooter } from "./CaptureFooter";
import { ListeningContent, ListeningHeader } from "./listening/ListeningContent";
import { MicrophoneControl } from "./listening/MicrophoneControl";
import { PreviewRows } from "./preview/PreviewRows";
import { ReviewTranscript } from "./preview/ReviewTranscript";
import { TypePicker } from "./typing/TypePicker";
import { TypingContent } from "./typing/TypingContent";
import type { TextInputHandle } from "../../components/inputs/TextInput";
import { Sheet } from "../../components/overlays/Sheet";
import { useDateFormatter } from "../../components/useDateFormatter";
import { useCapture } from "../../hooks/capture/useCapture";
import { useIsCaptureOpen } from "../../hooks/capture/useCaptureLauncher";
import { useDictation } from "../../hooks/capture/useDictation";
import { useDraftPersistence } from "../../hooks/capture/useDraftPersistence";

/** Every view renders the same Sheet element, so that it stays mounted while a finger holds the add button. */
function OpenCaptureSheet(): ReactElement {
  const capture = useCapture(useDateFormatter().dateOrder);
  const dictationState = useDictation();
  const inputRef = useRef<TextInputHandle>(null);
  const { view, close } = capture;

  if (view === "listening" || view === "microphone") {
    const header = <ListeningHeader isListening={view === "listening"} />;
    return (
      <Sheet
        title="Dictate"
        header={header}
        footer={<MicrophoneControl {...dictationState} />}
        onClose={close}
      >
        <ListeningContent capture={capture} interimLength={dictationState.dictation?.interimLength ?? 0} />
      </Sheet>
    );
  }
  const footer = <CaptureFooter capture={capture} />;
  if (view === "review") {
    return (
      <Sheet title="Here’s what I heard" footer={footer} onClose={close}>
        <ReviewTranscript capture={capture} />
        <PreviewRows capture={capture} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Add"
      header={<TypePicker capture={capture} />}
      footer={footer}
      initialFocusRef={inputRef}
      onClose={close}
    >
      <TypingContent capture={capture} inputRef={inputRef} />
      <PreviewRows capture={capture} />
    </Sheet>
  );
}

export function CaptureSheet(): ReactElement | null {
  useDraftPersistence();
  return useIsCaptureOpen() ? <OpenCaptureSheet /> : null;
}

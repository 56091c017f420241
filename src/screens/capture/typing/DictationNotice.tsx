import type { ReactElement } from "react";

import { Banner } from "../../../components/base/Banner";
import type { IconName } from "../../../components/base/Icon";
import type { CaptureNotice } from "../../../hooks/capture/useCapture";
import { useOpenSystemSettings } from "../../../hooks/settings/useOpenSystemSettings";

const NOTICES: Record<CaptureNotice, { icon: IconName; title: string; message: string }> = {
  denied: {
    icon: "mic-off-outline",
    title: "The microphone is off for Offhand",
    message: "Allow it to dictate. Typing works just the same.",
  },
  unavailable: {
    icon: "lock-closed-outline",
    title: "Dictation isn’t available here",
    message:
      "This device can’t recognize your language offline, and Offhand never sends your voice anywhere. Typing works just the same.",
  },
  silence: {
    icon: "ear-outline",
    title: "I didn’t hear anything",
    message: "Tap the microphone to try again, or type it.",
  },
  interrupted: {
    icon: "pause-circle-outline",
    title: "Dictation was interrupted",
    message: "What I heard is below. Tap the microphone to carry on.",
  },
};

export function DictationNotice({ notice }: { notice: CaptureNotice }): ReactElement {
  const settingsAction = useOpenSystemSettings();
  return <Banner {...NOTICES[notice]} action={notice === "denied" ? settingsAction : null} />;
}

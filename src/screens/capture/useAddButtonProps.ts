import { useRef } from "react";
import { Platform } from "react-native";

import type { TouchableProps } from "../../components/base/Touchable";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";

const HOLD_DELAY_MS = 300;
/** A thumb drifts while its owner talks, and leaving the button must not end the hold. */
const HOLD_RETENTION_OFFSET = 2_000;

/** The behavior of an add button: a tap opens capture, and a hold dictates until it is let go. */
export function useAddButtonProps(): TouchableProps {
  const { openCapture, startDictation, releaseHold } = useCaptureLauncher();
  const isHoldingRef = useRef(false);
  return {
    label: "Add",
    accessibilityHint: "Hold to dictate",
    accessibilityActions: [{ name: "dictate", label: "Dictate" }],
    onAccessibilityAction: () => startDictation("tap"),
    delayLongPress: HOLD_DELAY_MS,
    pressRetentionOffset: HOLD_RETENTION_OFFSET,
    onPress: () => openCapture(),
    onLongPress: () => {
      isHoldingRef.current = true;
      startDictation("hold");
    },
    onPressOut: (event) => {
      // A browser follows the end of a touch with a click, which would land on the sheet now under the finger.
      if (isHoldingRef.current && Platform.OS === "web") event.preventDefault();
      isHoldingRef.current = false;
      releaseHold();
    },
  };
}

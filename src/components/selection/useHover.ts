import { useState } from "react";
import type { ViewProps } from "react-native";

/** Tracks a mouse over a view that holds several controls. Spread `hoverProps` on that view. */
export function useHover(): { isHovered: boolean; hoverProps: ViewProps } {
  const [isHovered, setIsHovered] = useState(false);
  return {
    isHovered,
    hoverProps: {
      onPointerEnter: ({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === "mouse"),
      onPointerLeave: () => setIsHovered(false),
    },
  };
}

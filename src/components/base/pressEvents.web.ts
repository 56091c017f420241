import type { MouseEvent } from "react";
import type { GestureResponderEvent, LayoutRectangle } from "react-native";

/** A wider control is a row, whose menu belongs at the pointer. */
const MAX_BUTTON_WIDTH = 200;

export function getPressAnchor({ nativeEvent, target }: GestureResponderEvent): LayoutRectangle {
  const control = target instanceof Element ? target.closest("[role]") : null;
  const frame = control?.getBoundingClientRect();
  const isKeyPress = nativeEvent instanceof KeyboardEvent;
  if (frame && (isKeyPress || frame.width <= MAX_BUTTON_WIDTH)) return frame;
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, width: 0, height: 0 };
}

export function getSecondaryClickProps(onSecondaryClick: (anchor: LayoutRectangle) => void): object {
  return {
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      // A touch browser also sends this event during a long press, which has a handler of its own.
      if ((event.nativeEvent as PointerEvent).pointerType === "touch") return;
      onSecondaryClick({ x: event.clientX, y: event.clientY, width: 0, height: 0 });
    },
  };
}

// The library calls a widget component as a plain function, so React Compiler must add no hook to it.
"use no memo";

import type { ReactElement } from "react";
import { SvgWidget } from "react-native-android-widget";

/** Strokes on a 24 by 24 canvas. */
const ICON_PATHS = {
  plus: "M12 5v14M5 12h14",
  microphone: "M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM6 11a6 6 0 0 0 12 0M12 17v4M9 21h6",
  check: "M6 12.5l4 4 8-9",
};

export type WidgetIconName = keyof typeof ICON_PATHS;

type Props = { name: WidgetIconName; color: string; size: number };

export function WidgetIcon({ name, color, size }: Props): ReactElement {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  const path = `<path d="${ICON_PATHS[name]}" fill="none" ${stroke}/>`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

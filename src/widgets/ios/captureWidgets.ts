import type { CaptureProps } from "./captureLayout";
import { LINKS } from "../../domain/system/links";
import { WIDGET_NAMES } from "../widgetNames";

export const CAPTURE_WIDGETS: { name: string; props: CaptureProps }[] = [
  { name: WIDGET_NAMES.type, props: { label: "Type something new", symbol: "plus", link: LINKS.type } },
  {
    name: WIDGET_NAMES.dictate,
    props: { label: "Dictate something new", symbol: "mic.fill", link: LINKS.dictate },
  },
];

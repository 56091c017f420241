import { AccessoryWidgetBackground, Image, ZStack } from "@expo/ui/swift-ui";
import { accessibilityLabel, containerBackground, widgetURL } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";

export type CaptureProps = { label: string; symbol: "plus" | "mic.fill"; link: string };

/** A round lock screen button. Like the Today widget, it can use only its argument and @expo/ui. */
export function renderCaptureLayout({ label, symbol, link }: Partial<CaptureProps>): ReactElement {
  "widget";
  const linkModifiers = link && label ? [widgetURL(link), accessibilityLabel(label)] : [];
  return (
    <ZStack modifiers={linkModifiers.concat(containerBackground("clear", "widget"))}>
      <AccessoryWidgetBackground />
      <Image systemName={symbol ?? "plus"} size={24} />
    </ZStack>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import type { ClickActionProps } from "react-native-android-widget";

import { WidgetPreview } from "./WidgetPreview";
import { Section } from "../../src/components/layout/Section";
import { useTheme } from "../../src/theme";
import type { WidgetToggle } from "../../src/types/adapters/system";
import { TodayWidget } from "../../src/widgets/android/TodayWidget";
import { TOGGLE_ACTION, WIDGET_COLORS } from "../../src/widgets/android/widgetProps";
import { useObservableState } from "../controls/useObservableState";
import type { Simulator } from "../simulator";

const WIDGET_HEIGHT = 216;

type Props = { simulator: Simulator; onOpenLink: (link: string) => void };

export function WidgetControls({ simulator: { runtime, adapters }, onOpenLink }: Props): ReactElement {
  const { scheme } = useTheme();
  const [day] = useObservableState(adapters.system).widgetDays;

  function handleClick({ clickAction, clickActionData }: ClickActionProps): void {
    if (clickAction !== TOGGLE_ACTION) return onOpenLink(String(clickActionData?.uri));
    const toggle = { ...clickActionData, tappedAtMs: adapters.clock.getNow().getTime() } as WidgetToggle;
    void runtime.system.handleWidgetToggles([toggle]);
  }

  return (
    <Section title="Home screen widget" footnote="Android’s layout, drawn with ordinary views.">
      <View role="group" aria-label="Widget" style={{ height: WIDGET_HEIGHT }}>
        {day && (
          <WidgetPreview
            widget={<TodayWidget day={day} colors={WIDGET_COLORS[scheme]} />}
            onClick={handleClick}
          />
        )}
      </View>
    </Section>
  );
}

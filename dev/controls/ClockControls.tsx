import type { ReactElement } from "react";

import type { ControlProps } from "./controlProps";
import { useObservableState } from "./useObservableState";
import { Chip, ChipGroup } from "../../src/components/base/Chip";
import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { SwitchRow } from "../../src/components/rows/PropertyRow";
import { useNow } from "../../src/hooks/useNow";

const STEPS = [
  { text: "+1 minute", minuteCount: 1 },
  { text: "+1 hour", minuteCount: 60 },
  { text: "+1 day", minuteCount: 24 * 60 },
];

export function ClockControls({ simulator, closePanel }: ControlProps): ReactElement {
  const { clock, lifecycle, notifications } = simulator.adapters;
  const { permission, scheduled } = useObservableState(notifications);
  const now = useNow();

  function advanceClock(minuteCount: number): void {
    clock.advanceMinutes(minuteCount);
    notifications.deliverDue();
    lifecycle.setVisibility("foreground");
  }

  function advanceToNextReminder(): void {
    const nextTime = Math.min(...scheduled.map(({ fireAt }) => fireAt.getTime()));
    advanceClock(Math.ceil((nextTime - clock.getNow().getTime()) / 60_000));
    closePanel();
  }

  function setPermission(isAllowed: boolean): void {
    notifications.setState({ permission: isAllowed ? "granted" : "denied" });
    lifecycle.setVisibility("foreground");
  }

  return (
    <Section title="Clock and reminders" footnote={`It is ${now.toLocaleString()}.`}>
      <Card>
        <SwitchRow
          icon="notifications-outline"
          label="Notifications allowed"
          isOn={permission === "granted"}
          onChange={setPermission}
        />
      </Card>
      <ChipGroup>
        {STEPS.map(({ text, minuteCount }) => (
          <Chip key={text} tone="primary" text={text} onPress={() => advanceClock(minuteCount)} />
        ))}
        {scheduled.length > 0 && (
          <Chip tone="primary" text="To the next reminder" onPress={advanceToNextReminder} />
        )}
      </ChipGroup>
    </Section>
  );
}

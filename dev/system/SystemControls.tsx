import { type ReactElement, useState } from "react";

import { SAMPLE_SHARES } from "./sampleShares";
import { WidgetControls } from "./WidgetControls";
import { ICON_SHORTCUTS } from "../../plugins/iconShortcuts";
import { Chip, ChipGroup } from "../../src/components/base/Chip";
import { Text } from "../../src/components/base/Text";
import { TextField } from "../../src/components/inputs/TextField";
import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { ItemRow } from "../../src/components/rows/ItemRow";
import { useDateFormatter } from "../../src/components/useDateFormatter";
import { LINKS } from "../../src/domain/system/links";
import type { SharedContent } from "../../src/types/adapters/system";
import type { ControlProps } from "../controls/controlProps";
import { useObservableState } from "../controls/useObservableState";

const MAX_RESULT_COUNT = 5;

export function SystemControls({ simulator, closePanel }: ControlProps): ReactElement {
  // findItems reads a mutable index, so React Compiler would keep stale results.
  "use no memo";
  const { system } = simulator.adapters;
  const { answers } = useObservableState(system);
  const { today } = useDateFormatter();
  const [query, setQuery] = useState("");
  const results = query.trim() === "" ? [] : system.findItems(query.trim()).slice(0, MAX_RESULT_COUNT);

  function openLink(link: string): void {
    closePanel();
    system.openLink(link);
  }

  function share(content: Partial<SharedContent>): void {
    closePanel();
    system.share(content);
  }

  return (
    <>
      <WidgetControls simulator={simulator} onOpenLink={openLink} />
      <Section title="Share from another app">
        <ChipGroup>
          {Object.entries(SAMPLE_SHARES).map(([text, createContent]) => (
            <Chip key={text} tone="primary" text={text} onPress={() => void createContent().then(share)} />
          ))}
        </ChipGroup>
      </Section>
      <Section title="Icon shortcuts" footnote="The control and the quick settings tile open Dictate too.">
        <ChipGroup>
          {ICON_SHORTCUTS.map(({ name, title }) => (
            <Chip
              key={name}
              tone="primary"
              text={title}
              label={`${title} shortcut`}
              onPress={() => openLink(LINKS[name])}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title="“What’s on today in Offhand?”">
        <Card variant="padded">
          <Text>{answers[today]}</Text>
        </Card>
      </Section>
      <Section title="System search">
        <TextField label="Search the phone" value={query} onChangeText={setQuery} />
        {results.length > 0 && (
          <Card>
            {results.map(({ link, title, description }) => (
              <ItemRow
                key={link}
                title={title}
                details={[{ text: description }]}
                onPress={() => openLink(link)}
              />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}

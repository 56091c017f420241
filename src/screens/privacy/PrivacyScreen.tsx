import type { ComponentProps, ReactElement } from "react";

import { Banner } from "../../components/base/Banner";
import { Button } from "../../components/base/Button";
import { Card } from "../../components/layout/Card";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Section } from "../../components/layout/Section";
import { InfoRow } from "../../components/rows/InfoRow";
import type { ScreenProps } from "../../types/navigation";

type PrivacySection = { title: string; rows: ComponentProps<typeof InfoRow>[]; footnote?: string };

const SECTIONS: PrivacySection[] = [
  {
    title: "Stays on this device",
    rows: [
      {
        icon: "list-outline",
        label: "Your lists and notes",
        detail: "Tasks, events and questions too, unless they’re in a list that you share.",
      },
      {
        icon: "mic-outline",
        label: "What you say",
        detail: "Speech becomes text on this device. No recording is kept or sent.",
      },
      {
        icon: "attach",
        label: "Photos, files and scans",
        detail: "Their text is read here too. They’re never sent, even in a shared list.",
      },
    ],
  },
  {
    title: "A shared list sends",
    rows: [
      {
        icon: "people-outline",
        label: "What’s in that list",
        detail:
          "Its name, color and kind, and its tasks, events and questions. Not your stars, your order or your snoozes.",
      },
      {
        icon: "person-outline",
        label: "The name you choose",
        detail: "The other members see it. The server also knows whether you want to be notified.",
      },
      {
        icon: "key-outline",
        label: "A random share ID",
        detail: "It stands in for an account. The server stores only a fingerprint of it.",
      },
    ],
    footnote:
      "Offhand doesn’t contact its server until you share a list or open an invite. Shared lists aren’t end-to-end encrypted: the server can read them, and keeps them until the owner stops sharing.",
  },
  {
    title: "Goes where you choose",
    rows: [
      {
        icon: "cloud-upload-outline",
        label: "Backups",
        detail:
          "They go to your own storage, never to our server. Your phone’s own backup may include Offhand too.",
      },
      {
        icon: "calendar-outline",
        label: "Calendar sync",
        detail:
          "When it’s on, event titles and dates go to your calendar and its account. Your other calendars are only read.",
      },
      {
        icon: "search-outline",
        label: "Widgets, search and the assistant",
        detail: "On a phone, Offhand hands the system your tasks, notes and lists to show there.",
      },
    ],
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <Banner
          tone="success"
          icon="shield-checkmark-outline"
          title="No account, no ads, no tracking"
          message="What you put in Offhand lives on your devices and in your own storage."
        />
        {SECTIONS.map(({ rows, ...section }) => (
          <Section key={section.title} {...section}>
            <Card>
              {rows.map((row) => (
                <InfoRow key={row.label} {...row} />
              ))}
            </Card>
          </Section>
        ))}
        <Button
          variant="secondary"
          icon="share-outline"
          label="Export your data"
          onPress={() => navigation.navigate("Backup")}
        />
      </ScreenScrollView>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { DataSettings } from "./DataSettings";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner";
import { SharingSettings } from "./SharingSettings";
import { Icon } from "../../components/base/Icon";
import { Card } from "../../components/layout/Card";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Section } from "../../components/layout/Section";
import { type Choice, ChoiceRows } from "../../components/rows/ChoiceRows";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { type Appearance, useAppearance } from "../../hooks/settings/useAppearance";
import type { ScreenProps } from "../../types/navigation";

const APPEARANCE_CHOICES: Choice<Appearance>[] = [
  {
    value: "system",
    label: "Match this device",
    leading: <Icon name="contrast-outline" color="textSecondary" />,
  },
  { value: "light", label: "Light", leading: <Icon name="sunny-outline" color="textSecondary" /> },
  { value: "dark", label: "Dark", leading: <Icon name="moon-outline" color="textSecondary" /> },
];

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { appearance, setAppearance } = useAppearance();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <NotificationPermissionBanner />
        <Section title="Appearance">
          <ChoiceRows
            label="Appearance"
            choices={APPEARANCE_CHOICES}
            value={appearance}
            onSelect={setAppearance}
          />
        </Section>
        <SharingSettings />
        <DataSettings />
        <Card>
          <PropertyRow
            opensScreen
            icon="trash-outline"
            label="Recently deleted"
            onPress={() => navigation.navigate("RecentlyDeleted")}
          />
          <PropertyRow
            opensScreen
            icon="lock-closed-outline"
            label="Privacy"
            onPress={() => navigation.navigate("Privacy")}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

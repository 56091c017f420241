import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Banner } from "../../components/base/Banner";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { PropertyRow, SwitchRow } from "../../components/rows/PropertyRow";
import { useRunShareAction } from "../../hooks/sharing/useRunShareAction";
import { useGetSharingSettingsQuery } from "../../hooks/sharing/useSharing";
import { UNAVAILABLE_MESSAGE } from "../sharing/SharingUnavailable";

const MASKED_SHARE_ID = "•••• •••• •••• ••••";

export function SharingSettings(): ReactElement | null {
  const navigation = useNavigation();
  const runAction = useRunShareAction();
  const { data: settings } = useGetSharingSettingsQuery();
  const [isShareIdShown, setIsShareIdShown] = useState(false);
  if (!settings) return null;

  if (!settings.isAvailable) {
    return (
      <Section title="Sharing">
        <Banner
          icon="people-outline"
          tone="primary"
          title="Sharing isn’t set up"
          message={UNAVAILABLE_MESSAGE}
        />
      </Section>
    );
  }

  return (
    <Section
      title="Sharing"
      footnote="Your share ID stands in for an account. Keep it to yourself: it opens your shared lists."
    >
      <Card>
        <PropertyRow
          opensScreen
          icon="link-outline"
          label="Join a shared list"
          onPress={() => navigation.navigate("Join")}
        />
        <SwitchRow
          icon="notifications-outline"
          label="Notify me of changes"
          detail="Can be late while Offhand is closed"
          isOn={settings.notify}
          onChange={(notify) => void runAction((actions) => actions.setNotify(notify))}
        />
        <PropertyRow
          icon="key-outline"
          label="Share ID"
          detail={isShareIdShown ? settings.shareId : MASKED_SHARE_ID}
          value={isShareIdShown ? "Hide" : "Show"}
          onPress={() => setIsShareIdShown(!isShareIdShown)}
        />
      </Card>
    </Section>
  );
}

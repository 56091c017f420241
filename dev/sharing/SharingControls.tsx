import type { ReactElement } from "react";

import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { PropertyRow, SwitchRow } from "../../src/components/rows/PropertyRow";
import { useGetShareSummariesQuery } from "../../src/hooks/sharing/useSharing";
import type { ControlProps } from "../controls/controlProps";
import { useObservableState } from "../controls/useObservableState";

const WINDOW_FEATURES = "popup,width=400,height=844,noopener";

/** Another origin has its own storage, so the same dev server serves as a second device. */
function openSecondDevice(inviteLink: string | null | undefined): void {
  const url = new URL(inviteLink ? `/join/${new URL(inviteLink).hash.slice(1)}` : "/", location.href);
  url.hostname = location.hostname === "localhost" ? "127.0.0.1" : "localhost";
  url.search = "profile=empty";
  window.open(url, "_blank", WINDOW_FEATURES);
}

export function SharingControls({ simulator, closePanel }: ControlProps): ReactElement {
  const { network } = simulator.adapters.sharing;
  const { isOffline } = useObservableState(network);
  const latestShare = useGetShareSummariesQuery().data?.findLast(({ inviteLink }) => inviteLink !== null);

  return (
    <Section title="Sharing">
      <Card>
        <SwitchRow
          icon="cloud-offline-outline"
          label="Offline"
          isOn={isOffline}
          onChange={(isOn) => network.setState({ isOffline: isOn })}
        />
        <PropertyRow
          icon="phone-portrait-outline"
          label="Open a second device"
          detail={
            latestShare
              ? `With the invite to ${latestShare.membership.listName}`
              : "Share a list first, and it opens with the invite"
          }
          onPress={() => {
            openSecondDevice(latestShare?.inviteLink);
            closePanel();
          }}
        />
      </Card>
    </Section>
  );
}

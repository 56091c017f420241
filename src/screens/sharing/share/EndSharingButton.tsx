import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { IconName } from "../../../components/base/Icon";
import { Card } from "../../../components/layout/Card";
import { ConfirmSheet } from "../../../components/overlays/ConfirmSheet";
import { PropertyRow } from "../../../components/rows/PropertyRow";
import { isShareOwner, type ShareSummary } from "../../../domain/sharing/shareSummary";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";

type Wording = { icon: IconName; label: string; title: string; message: string };

const STOP: Wording = {
  icon: "close-circle-outline",
  label: "Stop sharing",
  title: "Stop sharing this list?",
  message:
    "Everyone keeps their own copy, and changes no longer reach each other. The list is erased from the server.",
};
const LEAVE: Wording = {
  icon: "exit-outline",
  label: "Leave list",
  title: "Leave this list?",
  message: "You keep a private copy. The others carry on without you.",
};
const KEEP: Wording = {
  icon: "lock-closed-outline",
  label: "Keep as a private list",
  title: "Keep as a private list?",
  message: "Everything stays on this device, and changes that are waiting won’t be sent.",
};

function getWording({ status, membership }: ShareSummary): Wording {
  if (status === "revoked") return KEEP;
  return isShareOwner(membership) ? STOP : LEAVE;
}

export function EndSharingButton({ summary }: { summary: ShareSummary }): ReactElement {
  const navigation = useNavigation();
  const runAction = useRunShareAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const wording = getWording(summary);
  const isDestructive = wording !== KEEP;

  function endMembership(): void {
    void runAction(async (actions) => {
      await actions.endMembership(summary.membership.sharedId);
      if (navigation.isFocused()) navigation.goBack();
    }, "This list is now private");
  }

  return (
    <>
      <Card>
        <PropertyRow
          icon={wording.icon}
          label={wording.label}
          isDestructive={isDestructive}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive={isDestructive}
          title={wording.title}
          message={wording.message}
          confirmLabel={wording.label}
          onConfirm={endMembership}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactElement } from "react";

import { ConfirmSheet } from "../../components/overlays/ConfirmSheet";
import { isShareOwner } from "../../domain/sharing/shareSummary";
import { useShareSummary } from "../../hooks/sharing/useSharing";
import type { List } from "../../types/entities";

type Props = { list: List; onConfirm: () => void; onClose: () => void };

export function DeleteSharedListSheet({ list, onConfirm, onClose }: Props): ReactElement {
  const summary = useShareSummary(list.id);
  const isGuest = summary !== null && !isShareOwner(summary.membership);
  return (
    <ConfirmSheet
      isDestructive
      title={`Delete this shared ${list.kind}?`}
      message={
        isGuest
          ? `You’ll leave “${list.name}”. The others carry on without you.`
          : `Sharing “${list.name}” ends for everyone. The others keep their own copy.`
      }
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

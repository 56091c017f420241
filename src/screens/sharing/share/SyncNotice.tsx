import type { ReactElement } from "react";

import { Banner } from "../../../components/base/Banner";
import { EmptyMessage } from "../../../components/states/EmptyMessage";
import type { ShareSummary } from "../../../domain/sharing/shareSummary";
import { formatCount } from "../../../domain/text/formatCount";
import { joinWords } from "../../../domain/text/joinWords";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";

const MAX_NAMED_TITLES = 3;

function describeRejections(titles: string[]): string {
  const subject =
    titles.length > MAX_NAMED_TITLES
      ? formatCount(titles.length, "item")
      : joinWords(titles.map((title) => `“${title}”`));
  return `The server didn’t accept your change to ${subject}. It’s saved on this device, and is sent again when you edit it.`;
}

/** Explains why the others may not see this device's changes. Draws nothing when all is well. */
export function SyncNotice({ summary }: { summary: ShareSummary }): ReactElement | null {
  const { status, membership, rejectedTitles } = summary;
  const runAction = useRunShareAction();
  const action = {
    label: "Try again",
    onPress: () => void runAction((actions) => actions.retrySync(membership.sharedId)),
  };

  if (status === "revoked") {
    const message = "You were removed, or sharing was stopped. Your items and changes are still here.";
    return <EmptyMessage illustration="list" title="No longer shared" message={message} action={action} />;
  }
  if (status === "offline") {
    const message = "Keep going. Your changes are saved, and reach the others once you’re connected.";
    return (
      <Banner
        icon="cloud-offline-outline"
        tone="primary"
        title="You’re offline"
        message={message}
        action={action}
      />
    );
  }
  if (rejectedTitles.length === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      title="Not everything was shared"
      message={describeRejections(rejectedTitles)}
      action={action}
    />
  );
}

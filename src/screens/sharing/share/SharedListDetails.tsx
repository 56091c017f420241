import { type ReactElement, useEffect } from "react";

import { EndSharingButton } from "./EndSharingButton";
import { InviteCard } from "./InviteCard";
import { MemberList } from "./MemberList";
import { SharedDataCard } from "../SharedDataCard";
import { SyncNotice } from "./SyncNotice";
import { Section } from "../../../components/layout/Section";
import {
  describeSyncStatus,
  getOtherMembers,
  isShareOwner,
  type ShareSummary,
} from "../../../domain/sharing/shareSummary";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";

type Props = { summary: ShareSummary; listName: string };

function getMembersFootnote({ membership }: ShareSummary): string | undefined {
  if (!isShareOwner(membership)) return "The owner invites and removes people.";
  return getOtherMembers(membership).length === 0 ? "People appear here as they join." : undefined;
}

export function SharedListDetails({ summary, listName }: Props): ReactElement {
  const { sharedId } = summary.membership;
  const runAction = useRunShareAction();

  // The invite may have expired since the last pull.
  useEffect(() => void runAction((actions) => actions.syncShare(sharedId)), [runAction, sharedId]);

  return (
    <>
      <SyncNotice summary={summary} />
      {summary.status !== "revoked" && (
        <>
          <InviteCard summary={summary} listName={listName} />
          <Section
            title="People"
            trailing={describeSyncStatus(summary)}
            footnote={getMembersFootnote(summary)}
          >
            <MemberList membership={summary.membership} />
          </Section>
          <Section title="What’s shared">
            <SharedDataCard />
          </Section>
        </>
      )}
      <EndSharingButton summary={summary} />
    </>
  );
}

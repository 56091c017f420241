import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Section } from "../../../components/layout/Section";
import { EmptyMessage } from "../../../components/states/EmptyMessage";
import { LoadingRows, QueryContent } from "../../../components/states/QueryContent";
import type { InviteCheck, InviteReference } from "../../../domain/sharing/invite";
import { INVITE_LIFETIME_DAYS } from "../../../domain/sharing/limits";
import type { InvitePreview } from "../../../domain/sharing/protocol";
import { formatCount } from "../../../domain/text/formatCount";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";
import { useCheckInviteQuery } from "../../../hooks/sharing/useSharing";
import { DisplayNameForm } from "../DisplayNameForm";
import { SharedDataCard } from "../SharedDataCard";
import { SharingIntro } from "../SharingIntro";

const PROBLEMS = {
  invalid: {
    title: "This invite no longer works",
    message: "The link was replaced, or the list is no longer shared. Ask for a new one.",
    canRetry: false,
  },
  expired: {
    title: "This invite has expired",
    message: `A link works for ${INVITE_LIFETIME_DAYS} days. Ask for a new one.`,
    canRetry: false,
  },
  offline: {
    title: "You’re offline",
    message: "Connect to the internet to join this list.",
    canRetry: true,
  },
  unavailable: {
    title: "Sharing is busy",
    message: "The invite couldn’t be checked. Give it a minute.",
    canRetry: true,
  },
};

function describeInvite({ ownerName, memberCount }: InvitePreview): string {
  const others = memberCount > 1 ? ` and ${formatCount(memberCount - 1, "other")}` : "";
  return `You’re invited to share this list with ${ownerName}${others}. You don’t need an account.`;
}

type Props = { invite: InviteReference; displayName: string; onClearInvite: () => void };

export function InviteDetails({ invite, displayName, onClearInvite }: Props): ReactElement {
  const navigation = useNavigation();
  const runAction = useRunShareAction();
  const query = useCheckInviteQuery(invite, { refetchOnMountOrArgChange: true });

  function openList(listId: string): void {
    navigation.dispatch(StackActions.replace("List", { listId }));
  }

  async function join(name: string): Promise<void> {
    const listId = await runAction((actions) => actions.joinShare(invite, name));
    if (listId !== undefined && navigation.isFocused()) openList(listId);
  }

  function renderCheck(check: InviteCheck): ReactElement {
    if (check.status === "valid") {
      return (
        <>
          <SharingIntro title={check.listName} message={describeInvite(check)} />
          <DisplayNameForm initialName={displayName} submitLabel="Join list" onSubmit={join} />
          <Section title="What’s shared">
            <SharedDataCard />
          </Section>
        </>
      );
    }
    if (check.status === "joined") {
      const action = { label: "Open list", onPress: () => openList(check.listId) };
      return (
        <EmptyMessage
          illustration="people"
          title="You’re already in"
          message={`“${check.listName}” is in your lists.`}
          action={action}
        />
      );
    }
    const { title, message, canRetry } = PROBLEMS[check.status];
    const action = canRetry
      ? { label: "Try again", onPress: () => void query.refetch() }
      : { label: "Use another link", onPress: onClearInvite };
    return (
      <EmptyMessage
        illustration={canRetry ? "cloud" : "problem"}
        title={title}
        message={message}
        action={action}
      />
    );
  }

  return query.isFetching ? <LoadingRows /> : <QueryContent query={query}>{renderCheck}</QueryContent>;
}

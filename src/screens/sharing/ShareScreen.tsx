import type { ReactElement } from "react";

import { DisplayNameForm } from "./DisplayNameForm";
import { SharedListDetails } from "./share/SharedListDetails";
import { SharedDataCard } from "./SharedDataCard";
import { SharingIntro } from "./SharingIntro";
import { SharingUnavailable } from "./SharingUnavailable";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Section } from "../../components/layout/Section";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { INBOX_ID } from "../../domain/newEntities";
import type { ShareSummary } from "../../domain/sharing/shareSummary";
import { useGetListsQuery } from "../../hooks/lists/useLists";
import { useRunShareAction } from "../../hooks/sharing/useRunShareAction";
import { useGetShareSummariesQuery, useGetSharingSettingsQuery } from "../../hooks/sharing/useSharing";
import type { List } from "../../types/entities";
import type { ScreenProps } from "../../types/navigation";

function StartSharing({ list }: { list: List }): ReactElement {
  const runAction = useRunShareAction();
  const settingsQuery = useGetSharingSettingsQuery();
  return (
    <QueryContent query={settingsQuery}>
      {({ isAvailable, displayName }) =>
        isAvailable ? (
          <>
            <SharingIntro
              title="Do it together"
              message="Send a link, and everyone sees changes as they happen. No accounts."
            />
            <DisplayNameForm
              initialName={displayName}
              submitLabel="Create invite link"
              onSubmit={(name) => runAction((actions) => actions.shareList(list.id, name))}
            />
            <Section title="What’s shared">
              <SharedDataCard />
            </Section>
          </>
        ) : (
          <SharingUnavailable />
        )
      }
    </QueryContent>
  );
}

function ShareContent({
  list,
  summaries,
}: {
  list: List | undefined;
  summaries: ShareSummary[];
}): ReactElement {
  if (!list) return <MissingItem noun="list" />;
  if (list.id === INBOX_ID) {
    return (
      <EmptyMessage
        illustration="list"
        title="Inbox is just for you"
        message="Move these tasks to another list, and share that one."
      />
    );
  }
  const summary = summaries.find(({ listId }) => listId === list.id);
  return summary ? (
    <SharedListDetails summary={summary} listName={list.name} />
  ) : (
    <StartSharing list={list} />
  );
}

export function ShareScreen({ route }: ScreenProps<"Share">): ReactElement {
  const listsQuery = useGetListsQuery();
  const summariesQuery = useGetShareSummariesQuery();
  const list = listsQuery.data?.find(({ id }) => id === route.params.listId);
  return (
    <Screen>
      <ScreenHeader overline={list && "Share"} title={list?.name ?? "Share"} />
      <ScreenScrollView>
        <QueryContent query={listsQuery}>
          {() => (
            <QueryContent query={summariesQuery}>
              {(summaries) => <ShareContent list={list} summaries={summaries} />}
            </QueryContent>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

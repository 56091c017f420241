import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { ShareDraftForm } from "./ShareDraftForm";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { DiscardSheet } from "../../components/overlays/DiscardSheet";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { useIncomingShare } from "../../hooks/system/useIncomingShare";
import type { ScreenProps } from "../../types/navigation";

/** Task detail, prefilled with what another app shared. */
export function IncomingShareScreen({ navigation }: ScreenProps<"IncomingShare">): ReactElement {
  const { draft, isSaving, savedTaskId, editDraft, saveDraft, discardDraft } = useIncomingShare();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft !== null && savedTaskId === null, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  useEffect(() => {
    if (savedTaskId !== null) navigation.replace("Task", { taskId: savedTaskId });
  }, [savedTaskId, navigation]);

  if (draft === null) {
    return (
      <Screen>
        <ScreenHeader />
        <ScreenScrollView>
          <EmptyMessage
            illustration="list"
            title="Nothing came through"
            message="Share a web page, some text, photos or files from another app, and they open here as a new task."
            action={{
              label: "Go to Overview",
              onPress: () => navigation.popTo("Tabs", { screen: "Overview" }),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ShareDraftForm
        draft={draft}
        isSaving={isSaving}
        onChange={editDraft}
        onSave={() => void saveDraft()}
      />
      {blockedAction && (
        <DiscardSheet
          noun="task"
          onDiscard={() => {
            discardDraft();
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

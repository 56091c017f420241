import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/base/Button";
import type { IconName } from "../../components/base/Icon";
import { IconBadge } from "../../components/base/IconBadge";
import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { CardList } from "../../components/layout/CardList";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ActionSheet, type MenuAction } from "../../components/overlays/ActionSheet";
import { ConfirmSheet } from "../../components/overlays/ConfirmSheet";
import { ItemRow } from "../../components/rows/ItemRow";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { DELETED_RETENTION_DAYS } from "../../domain/limits";
import { countDaysUntilPurge } from "../../domain/retention";
import { formatCount } from "../../domain/text/formatCount";
import {
  type DeletedItem,
  useDeletedItemActions,
  useDeletedItems,
} from "../../hooks/deletion/useDeletedItems";
import { useNow } from "../../hooks/useNow";
import { spacing, useHasLargeText } from "../../theme";
import type { EntityType, ListColor } from "../../types/entities";
import { createDeleteAction } from "../common/createDeleteAction";

const TYPE_BADGES: Record<EntityType, { noun: string; icon: IconName; color: ListColor }> = {
  list: { noun: "List", icon: "list-outline", color: "green" },
  task: { noun: "Task", icon: "checkbox-outline", color: "teal" },
  event: { noun: "Event", icon: "calendar-outline", color: "blue" },
  note: { noun: "Note", icon: "document-text-outline", color: "gold" },
  question: { noun: "Question", icon: "help-circle-outline", color: "violet" },
  attachment: { noun: "Attachment", icon: "attach", color: "slate" },
};

const RETENTION_MESSAGE = `Whatever you delete stays here for ${DELETED_RETENTION_DAYS} days, in case you need it back.`;

function DeletedRow({ item, now }: { item: DeletedItem; now: Date }): ReactElement {
  const { restoreItem, deleteForever } = useDeletedItemActions();
  const hasLargeText = useHasLargeText();
  const [openSheet, setOpenSheet] = useState<"menu" | "confirm" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const restore = (): void => void restoreItem(item);
  const restoreLabel = `Restore ${item.title}`;
  const { noun, icon, color } = TYPE_BADGES[item.entityType];
  const actions: MenuAction[] = [
    { label: "Restore", icon: "arrow-undo-outline", onPress: restore },
    createDeleteAction(() => setOpenSheet("confirm"), "Delete forever"),
  ];
  return (
    <>
      <ItemRow
        title={item.title}
        details={[{ text: `${noun} · ${formatCount(countDaysUntilPurge(item.deletedAt, now), "day")} left` }]}
        leading={hasLargeText ? undefined : <IconBadge icon={icon} color={color} />}
        trailingControl={
          hasLargeText ? (
            <IconButton
              variant="plain"
              color="primary"
              icon="arrow-undo-outline"
              label={restoreLabel}
              onPress={restore}
            />
          ) : (
            <Button
              variant="link"
              label="Restore"
              aria-label={restoreLabel}
              onPress={restore}
              style={styles.restore}
            />
          )
        }
        actions={actions}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && <ActionSheet title={item.title} actions={actions} onClose={closeSheet} />}
      {openSheet === "confirm" && (
        <ConfirmSheet
          title="Delete forever?"
          message={`“${item.title}” and everything in it will be gone for good.`}
          confirmLabel="Delete forever"
          isDestructive
          onConfirm={() => void deleteForever(item)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const now = useNow();
  const deletedItems = useDeletedItems(now);
  return (
    <Screen>
      <ScreenHeader title="Recently deleted" />
      <QueryContent query={deletedItems}>
        {(items) => (
          <CardList
            onEndReached={deletedItems.loadMore}
            sections={[
              {
                key: "items",
                header:
                  items.length === 0 ? (
                    <EmptyMessage illustration="trash" title="Nothing deleted" message={RETENTION_MESSAGE} />
                  ) : (
                    <Text variant="detail" color="textSecondary" style={styles.hint}>
                      {RETENTION_MESSAGE}
                    </Text>
                  ),
                rows: items.map((item) => <DeletedRow key={item.entityId} item={item} now={now} />),
              },
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 2, paddingBottom: spacing.md },
  restore: { paddingHorizontal: spacing.md },
});

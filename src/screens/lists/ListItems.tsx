import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ColorDot } from "../../components/base/ColorDot";
import { IconBadge } from "../../components/base/IconBadge";
import { ProgressBar } from "../../components/base/ProgressBar";
import { StarButton } from "../../components/base/StarButton";
import { Text } from "../../components/base/Text";
import { getListIcon } from "../../components/entityIcons";
import { Card } from "../../components/layout/Card";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { ItemRow } from "../../components/rows/ItemRow";
import { getProgressPercent } from "../../domain/tasks/progress";
import { useListActions } from "../../hooks/lists/useListActions";
import { spacing, useHasLargeText } from "../../theme";
import type { ListSummary } from "../../types/summaries";
import { SharedWithLabel } from "../sharing/SharedWithLabel";

type Props = { list: ListSummary; actions: MenuAction[] };

function describeList({ name, openCount, sharedId }: ListSummary): string {
  return `${name}, ${openCount} open${sharedId === null ? "" : ", shared"}`;
}

function ListStar({ list }: Pick<Props, "list">): ReactElement {
  const { toggleFavorite } = useListActions();
  return (
    <StarButton
      name={list.name}
      variant="plain"
      isStarred={list.isFavorite}
      onPress={() => void toggleFavorite(list)}
    />
  );
}

export function ListRow({ list, actions }: Props): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <ItemRow
      title={list.name}
      label={describeList(list)}
      actions={actions}
      leading={
        hasLargeText ? (
          <ColorDot color={list.color} size={12} />
        ) : (
          <IconBadge icon={getListIcon(list)} color={list.color} />
        )
      }
      trailing={list.openCount > 0 && <Text color="textSecondary">{list.openCount}</Text>}
      trailingControl={<ListStar list={list} />}
      onPress={() => navigation.navigate("List", { listId: list.id })}
    >
      <SharedWithLabel list={list} />
    </ItemRow>
  );
}

export function ProjectProgressCard({ list, actions }: Props): ReactElement {
  const navigation = useNavigation();
  const percent = getProgressPercent(list);
  return (
    <Card>
      <View>
        <ItemRow
          title={list.name}
          label={`${describeList(list)}, ${percent}% done`}
          titleContent={
            <Text variant="heading" numberOfLines={2} style={styles.projectName}>
              {list.name}
            </Text>
          }
          actions={actions}
          onPress={() => navigation.navigate("List", { listId: list.id })}
        >
          <SharedWithLabel list={list} />
          <View style={styles.counts}>
            <Text variant="detail" color="textSecondary">{`${list.openCount} open`}</Text>
            <Text variant="detailMedium">{`${percent}%`}</Text>
          </View>
          <View style={styles.progress}>
            <ProgressBar label={`${list.name} progress`} percent={percent} color={list.color} />
          </View>
        </ItemRow>
        <View style={styles.star}>
          <ListStar list={list} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  projectName: { paddingTop: 6, paddingRight: spacing.xxxl },
  counts: { flexDirection: "row", justifyContent: "space-between", paddingTop: spacing.xs },
  progress: { paddingVertical: spacing.sm },
  star: { position: "absolute", top: spacing.xs, right: 2 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "../../components/base/ProgressBar";
import { Text } from "../../components/base/Text";
import { getProgressPercent } from "../../domain/tasks/progress";
import { spacing } from "../../theme";
import type { ListSummary } from "../../types/summaries";
import { ShareStatus } from "../sharing/ShareStatus";

/** A list's name and sharing status, and a project's progress. */
export function ListHeading({ list }: { list: ListSummary }): ReactElement {
  const percent = getProgressPercent(list);
  const taskCount = list.openCount + list.doneCount;
  const showsProgress = list.kind === "project" && taskCount > 0;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {list.name}
      </Text>
      {(showsProgress || list.sharedId !== null) && (
        <View style={styles.status}>
          <ShareStatus list={list} />
          {showsProgress && (
            <Text variant="detail" color="textSecondary">
              {`${list.doneCount} of ${taskCount} done · `}
              <Text variant="detailMedium">{`${percent}%`}</Text>
            </Text>
          )}
        </View>
      )}
      {showsProgress && <ProgressBar label="Progress" percent={percent} color={list.color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.xs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});

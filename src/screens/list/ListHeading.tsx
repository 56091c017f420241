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
  const isProject = list.kind === "project";
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {list.name}
      </Text>
      {(isProject || list.sharedId !== null) && (
        <View style={styles.status}>
          <ShareStatus list={list} />
          {isProject && (
            <Text variant="detail" color="textSecondary">
              {`${list.doneCount} of ${list.openCount + list.doneCount} done · `}
              <Text variant="detailMedium">{`${percent}%`}</Text>
            </Text>
          )}
        </View>
      )}
      {isProject && <ProgressBar label="Progress" percent={percent} color={list.color} />}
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

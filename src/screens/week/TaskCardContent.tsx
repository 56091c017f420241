import type { ReactElement } from "react";
import { View } from "react-native";

import { COMFORTABLE_COLUMN_WIDTH } from "./boardLayout";
import { Checkbox } from "../../components/base/Checkbox";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { PRIORITY_COLORS } from "../../components/entityIcons";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { DateFormatter } from "../../domain/dateFormatter";
import { REPEAT_LABELS } from "../../domain/tasks/repeats";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import type { TaskSummary } from "../../types/summaries";

const CHECKBOX_SIZE = 17;
const CARD_PADDING = 6;
const TEXT_INDENT = CHECKBOX_SIZE + 5;
/** Aligns the box, which is centered in its touch target, with the card's padding. */
const CHECKBOX_OFFSET = CARD_PADDING - (sizes.touchTarget - CHECKBOX_SIZE) / 2;

/** "stacked" is for a narrow column, and "tray" for a task that is not in a column. */
export type CardVariant = "inline" | "stacked" | "tray";

export function getCardVariant(columnWidth: number): CardVariant {
  return columnWidth < COMFORTABLE_COLUMN_WIDTH ? "stacked" : "inline";
}

/** Returns the one detail that fits on a card. */
export function getCardDetail(task: TaskSummary, variant: CardVariant, formatter: DateFormatter): string {
  if (variant === "tray" && task.dueDate !== null) return `From ${formatter.formatDate(task.dueDate)}`;
  if (task.dueTime !== null) return formatter.formatTime(task.dueTime);
  return task.repeatRule === null ? task.listName : REPEAT_LABELS[task.repeatRule.frequency];
}

type Props = { task: TaskSummary; variant: CardVariant };

export function TaskCardText({ task, variant }: Props): ReactElement {
  const styles = useCardStyles();
  const formatter = useDateFormatter();
  const isDone = task.status === "done";
  const isStacked = variant === "stacked";
  const showsPriority = task.priority !== "none" && !isDone && !(isStacked && task.dueTime !== null);
  const isOverdue = !isDone && task.dueDate !== null && task.dueDate < formatter.today;
  return (
    <View style={isStacked ? styles.stackedText : styles.indented}>
      <Text
        variant="detail"
        color={isDone ? "textSecondary" : "text"}
        numberOfLines={variant === "tray" ? 1 : 4}
        style={isDone && styles.done}
      >
        {task.title}
      </Text>
      <View style={[styles.detailRow, isStacked && styles.indented]}>
        {showsPriority && <Icon name="flag" size={11} color={PRIORITY_COLORS[task.priority]} />}
        <Text
          variant="detail"
          color={isOverdue ? "accent" : "textSecondary"}
          numberOfLines={1}
          style={[styles.detail, isStacked && styles.stackedDetail]}
        >
          {getCardDetail(task, variant, formatter)}
        </Text>
      </View>
    </View>
  );
}

export function TaskCardCheckbox(props: {
  task: TaskSummary;
  onToggle: () => Promise<boolean>;
}): ReactElement {
  const { task, onToggle } = props;
  return (
    <View style={useCardStyles().checkbox}>
      <Checkbox
        label={task.title}
        isChecked={task.status === "done"}
        size={CHECKBOX_SIZE}
        onToggle={onToggle}
      />
    </View>
  );
}

/** The inert copy of a card that follows the pointer. */
export function TaskCardPreview({
  task,
  columnWidth,
}: {
  task: TaskSummary;
  columnWidth: number;
}): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, styles.body]}>
      <TaskCardText task={task} variant={getCardVariant(columnWidth)} />
      <View style={styles.previewBox} />
    </View>
  );
}

export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hovered: { borderColor: colors.controlBorder },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  lifted: { opacity: 0.35 },
  body: {
    minHeight: sizes.touchTarget,
    paddingLeft: CARD_PADDING,
    paddingRight: spacing.xs - 2,
    paddingVertical: CARD_PADDING,
    borderRadius: radii.control,
    outlineOffset: -1,
  },
  checkbox: { position: "absolute", left: CHECKBOX_OFFSET, top: CHECKBOX_OFFSET + 1 },
  previewBox: {
    position: "absolute",
    left: CARD_PADDING,
    top: CARD_PADDING + 1,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: radii.checkbox,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  indented: { paddingLeft: TEXT_INDENT },
  stackedText: { flexDirection: "column-reverse", gap: spacing.xs - 1 },
  detailRow: { flexDirection: "row", alignItems: "center", gap: 3 },
  detail: { flexShrink: 1, fontSize: 12 },
  stackedDetail: { fontSize: 11, letterSpacing: -0.2 },
  done: { textDecorationLine: "line-through" },
}));

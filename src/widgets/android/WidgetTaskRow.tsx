// The library calls a widget component as a plain function, so React Compiler must add no hook to it.
"use no memo";

import type { ReactElement } from "react";
import { type ClickActionProps, FlexWidget, TextWidget } from "react-native-android-widget";

import { WidgetIcon } from "./WidgetIcon";
import { createLinkProps, TOGGLE_ACTION, type WidgetColors } from "./widgetProps";
import { fontFamilies, radii, sizes, spacing } from "../../theme/tokens";
import type { WidgetTask } from "../../types/adapters/system";

const CHECKBOX_SIZE = 21;

type Props = { task: WidgetTask; colors: WidgetColors };

function createCheckboxProps({
  id,
  title,
  isDone,
  hasOpenSubtasks,
  actionId,
  link,
}: WidgetTask): ClickActionProps {
  const accessibilityLabel = `${isDone ? "Reopen" : "Complete"} ${title}`;
  if (hasOpenSubtasks) return createLinkProps(link, accessibilityLabel);
  return {
    clickAction: TOGGLE_ACTION,
    clickActionData: { actionId, taskId: id, isDone: !isDone },
    accessibilityLabel,
  };
}

function WidgetCheckbox({ task, colors }: Props): ReactElement {
  const centered = { alignItems: "center", justifyContent: "center" } as const;
  return (
    <FlexWidget {...createCheckboxProps(task)} style={{ ...centered, width: 48, height: sizes.touchTarget }}>
      <FlexWidget
        style={{
          ...centered,
          width: CHECKBOX_SIZE,
          height: CHECKBOX_SIZE,
          borderRadius: radii.checkbox,
          ...(task.isDone
            ? { backgroundColor: colors.primary }
            : { borderWidth: 1.5, borderColor: colors.controlBorder }),
        }}
      >
        {task.isDone && <WidgetIcon name="check" color={colors.surface} size={17} />}
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetTaskRow({ task, colors }: Props): ReactElement {
  const { title, dueLabel, isDone, isOverdue } = task;
  return (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center" }}>
      <WidgetCheckbox task={task} colors={colors} />
      <FlexWidget
        {...createLinkProps(task.link, [title, dueLabel].filter(Boolean).join(", "))}
        style={{ flex: 1, width: 0, paddingVertical: spacing.xs, paddingRight: spacing.md }}
      >
        <TextWidget
          text={title}
          maxLines={1}
          truncate="END"
          style={{
            fontFamily: fontFamilies.regular,
            fontSize: 15,
            color: isDone ? colors.textSecondary : colors.text,
          }}
        />
        {dueLabel !== "" && (
          <TextWidget
            text={dueLabel}
            maxLines={1}
            style={{
              fontFamily: fontFamilies.regular,
              fontSize: 12,
              color: isOverdue ? colors.accent : colors.primary,
            }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

// The library calls a widget component as a plain function, so React Compiler must add no hook to it.
"use no memo";

import type { ReactElement } from "react";
import { FlexWidget, ListWidget, TextWidget } from "react-native-android-widget";

import { WidgetIcon, type WidgetIconName } from "./WidgetIcon";
import { createLinkProps, type WidgetColors } from "./widgetProps";
import { WidgetTaskRow } from "./WidgetTaskRow";
import { LINKS } from "../../domain/system/links";
import { fontFamilies, sizes, spacing } from "../../theme/tokens";
import type { WidgetDay } from "../../types/adapters/system";

const CORNER_RADIUS = 24;

type Props = { day: WidgetDay; colors: WidgetColors };

type CaptureButtonProps = { label: string; icon: WidgetIconName; link: string; colors: WidgetColors };

function CaptureButton({ label, icon, link, colors }: CaptureButtonProps): ReactElement {
  return (
    <FlexWidget
      {...createLinkProps(link, label)}
      style={{
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        marginLeft: spacing.sm,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: sizes.touchTarget / 2,
        backgroundColor: colors.addButtonBackground,
      }}
    >
      <WidgetIcon name={icon} color={colors.addButtonForeground} size={21} />
    </FlexWidget>
  );
}

function Header({ day, colors }: Props): ReactElement {
  const { dateLabel, openTaskCount, isCountCapped } = day;
  const countLabel = `${openTaskCount}${isCountCapped ? "+" : ""} to do`;
  const summary = openTaskCount > 0 ? `${dateLabel} · ${countLabel}` : dateLabel;
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        padding: spacing.md,
        paddingLeft: 14,
        paddingBottom: spacing.xs,
      }}
    >
      <FlexWidget {...createLinkProps(LINKS.today, `Today, ${summary}`)} style={{ flex: 1, width: 0 }}>
        <TextWidget
          text="Today"
          style={{ fontFamily: fontFamilies.serifSemiBold, fontSize: 22, color: colors.text }}
        />
        <TextWidget
          text={summary}
          maxLines={1}
          truncate="START"
          style={{ fontFamily: fontFamilies.medium, fontSize: 12, color: colors.accent }}
        />
      </FlexWidget>
      <CaptureButton label="Type something new" icon="plus" link={LINKS.type} colors={colors} />
      <CaptureButton label="Dictate something new" icon="microphone" link={LINKS.dictate} colors={colors} />
    </FlexWidget>
  );
}

function TaskList({ day, colors }: Props): ReactElement {
  return (
    <ListWidget>
      {day.tasks.map((task) => (
        <WidgetTaskRow key={task.id} task={task} colors={colors} />
      ))}
      {day.openTaskCount > day.tasks.length && (
        <FlexWidget
          {...createLinkProps(LINKS.today, "See all")}
          style={{
            width: "match_parent",
            height: sizes.touchTarget,
            justifyContent: "center",
            paddingLeft: 48,
          }}
        >
          <TextWidget
            text="See all"
            style={{ fontFamily: fontFamilies.medium, fontSize: 15, color: colors.primary }}
          />
        </FlexWidget>
      )}
    </ListWidget>
  );
}

function NothingDue({ colors }: Pick<Props, "colors">): ReactElement {
  return (
    <FlexWidget
      {...createLinkProps(LINKS.today, "Nothing due today")}
      style={{
        flex: 1,
        width: "match_parent",
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <TextWidget
        text="Nothing due today"
        style={{ fontFamily: fontFamilies.serifSemiBold, fontSize: 18, color: colors.text }}
      />
      <TextWidget
        text="Say it. It’s sorted."
        style={{
          marginTop: spacing.xs,
          fontFamily: fontFamilies.regular,
          fontSize: 13,
          color: colors.textSecondary,
        }}
      />
    </FlexWidget>
  );
}

/** The home screen widget. The library calls these components as plain functions, so they use no hooks. */
export function TodayWidget({ day, colors }: Props): ReactElement {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingBottom: spacing.md,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.surface,
      }}
    >
      <Header day={day} colors={colors} />
      {day.tasks.length > 0 ? <TaskList day={day} colors={colors} /> : <NothingDue colors={colors} />}
    </FlexWidget>
  );
}

import { Button, HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  contentShape,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  privacySensitive,
  shapes,
  strikethrough,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment, WidgetFamily } from "expo-widgets";
import type { ReactElement } from "react";

import type { TodayProps } from "./createTodayTimeline";
import type { WidgetTask } from "../../types/adapters/system";

/**
 * The Today widget, for the home and lock screens. The "widget" directive compiles this function to a
 * string that the widget extension evaluates, so it can use only its arguments and @expo/ui. In the
 * gallery's placeholder `props` is empty.
 */
export function renderTodayLayout(props: Partial<TodayProps>, environment: WidgetEnvironment): ReactElement {
  "widget";
  const DEFAULT_ROWS = { count: 3, height: 28 };
  const ROWS_BY_FAMILY: Partial<Record<WidgetFamily, typeof DEFAULT_ROWS>> = {
    accessoryRectangular: { count: 2, height: 20 },
    systemLarge: { count: 8, height: 33 },
  };
  const { day, links, palettes, toggles = [] } = props;
  const family = environment.widgetFamily;
  if (!links || !palettes) {
    return <Text modifiers={[containerBackground("clear", "widget")]}>Today</Text>;
  }

  const isLockScreen = family === "accessoryRectangular";
  const isCompact = isLockScreen || family === "systemSmall";
  const isFullColor = (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
  const colors = isFullColor ? palettes[environment.colorScheme ?? "light"] : palettes.tinted;
  const rows = ROWS_BY_FAMILY[family] ?? DEFAULT_ROWS;
  const tasks = (day?.tasks ?? []).slice(0, rows.count);
  const openCount = toggles.reduce((count, { isDone }) => count + (isDone ? -1 : 1), day?.openTaskCount ?? 0);
  const countLabel = openCount > 0 ? `${openCount}${day?.isCountCapped ? "+" : ""} to do` : "";

  function renderCheckbox(task: WidgetTask, isDone: boolean): ReactElement {
    const box = (
      <Image
        systemName={isDone ? "checkmark.square.fill" : "square"}
        size={isLockScreen ? 15 : 19}
        color={isDone ? colors.primary : colors.controlBorder}
        modifiers={[
          frame({ width: isLockScreen ? 21 : 28, height: rows.height, alignment: "leading" }),
          contentShape(shapes.rectangle()),
        ]}
      />
    );
    const label = accessibilityLabel(`${isDone ? "Reopen" : "Complete"} ${task.title}`);
    if (task.hasOpenSubtasks) {
      return (
        <Link destination={task.link} modifiers={[label]}>
          {box}
        </Link>
      );
    }
    // The result is merged into this entry's props, where the app finds it. A second tap takes it back.
    const toggleTask = (): Pick<TodayProps, "toggles"> => ({
      toggles:
        isDone === task.isDone
          ? toggles.concat({
              actionId: task.actionId,
              taskId: task.id,
              isDone: !isDone,
              tappedAtMs: Date.now(),
            })
          : toggles.filter(({ taskId }) => taskId !== task.id),
    });
    return (
      <Button target={task.actionId} onPress={toggleTask} modifiers={[buttonStyle("plain"), label]}>
        {box}
      </Button>
    );
  }

  function renderTask(task: WidgetTask): ReactElement {
    const isDone = toggles.find(({ taskId }) => taskId === task.id)?.isDone ?? task.isDone;
    return (
      <HStack key={task.id} spacing={0}>
        {renderCheckbox(task, isDone)}
        <Link destination={task.link}>
          <HStack spacing={4} modifiers={[lineLimit(1), privacySensitive()]}>
            <Text
              modifiers={[
                font({ textStyle: isCompact ? "footnote" : "subheadline" }),
                foregroundStyle(isDone ? colors.textSecondary : colors.text),
                strikethrough({ isActive: isDone, pattern: "solid" }),
              ]}
            >
              {task.title}
            </Text>
            <Spacer minLength={0} />
            {!isCompact &&
              !isDone &&
              renderDetail(task.dueLabel, task.isOverdue ? colors.accent : colors.primary)}
          </HStack>
        </Link>
      </HStack>
    );
  }

  function renderDetail(text: string, color: string): ReactElement {
    return <Text modifiers={[font({ textStyle: "caption" }), foregroundStyle(color)]}>{text}</Text>;
  }

  function renderTitle(text: string, textStyle: "title3" | "subheadline"): ReactElement {
    const titleFont = font({ textStyle, design: "serif", weight: "semibold" });
    return <Text modifiers={[titleFont, foregroundStyle(colors.text)]}>{text}</Text>;
  }

  function renderCaptureButton(label: string, symbol: "plus" | "mic", link: string): ReactElement {
    return (
      <Link destination={link} modifiers={[accessibilityLabel(label)]}>
        <Image
          systemName={symbol}
          size={15}
          color={colors.addButtonForeground}
          modifiers={[
            frame({ width: 32, height: 32 }),
            background(colors.addButtonBackground),
            clipShape("circle"),
          ]}
        />
      </Link>
    );
  }

  const header = (
    <HStack spacing={8} modifiers={[lineLimit(1)]}>
      <VStack alignment="leading" spacing={0}>
        {renderTitle("Today", isLockScreen ? "subheadline" : "title3")}
        {!isLockScreen &&
          renderDetail(
            [isCompact ? "" : day?.dateLabel, countLabel].filter(Boolean).join(" · "),
            colors.accent,
          )}
      </VStack>
      <Spacer minLength={0} />
      {isLockScreen && renderDetail(countLabel, colors.textSecondary)}
      {!isCompact && renderCaptureButton("Type something new", "plus", links.type)}
      {!isLockScreen && renderCaptureButton("Dictate something new", "mic", links.dictate)}
    </HStack>
  );

  const alignment = isLockScreen ? "leading" : "center";
  const emptyMessage = (
    <VStack alignment={alignment} spacing={2}>
      {renderTitle(day ? "Nothing due today" : "Time to catch up", "subheadline")}
      {renderDetail(day ? "Say it. It’s sorted." : "Open Offhand to see today.", colors.textSecondary)}
    </VStack>
  );

  return (
    <VStack
      alignment={alignment}
      spacing={0}
      modifiers={[
        dynamicTypeSize({ max: "xLarge" }),
        widgetURL(links.today),
        containerBackground(isLockScreen ? "clear" : colors.surface, "widget"),
      ]}
    >
      {header}
      {tasks.length === 0 && <Spacer minLength={0} />}
      {tasks.length > 0 ? tasks.map(renderTask) : emptyMessage}
      <Spacer minLength={0} />
    </VStack>
  );
}

import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { ColorDot } from "./ColorDot";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radii, sizes, spacing, type Tone, TONES, useTheme, useHasLargeText } from "../../theme";
import type { ListColor } from "../../types/entities";

type Props = {
  text: string;
  /** What a screen reader says; defaults to `text`. */
  label?: string;
  tone?: Tone;
  icon?: IconName;
  dotColor?: ListColor;
  trailingIcon?: IconName;
  /** Makes the chip one choice of several. */
  isSelected?: boolean;
  onPress?: () => void;
};

/** The pill is 32 high, inside a full-size touch target. */
export function Chip(props: Props): ReactElement {
  const { text, label = text, tone = "neutral", icon, dotColor, trailingIcon, isSelected, onPress } = props;
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = TONES[isSelected ? "selected" : tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      {dotColor && <ColorDot color={dotColor} />}
      <Text
        variant="detailMedium"
        color={dotColor ? "text" : foreground}
        numberOfLines={hasLargeText ? 2 : 1}
        style={styles.text}
      >
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  const role = isSelected === undefined ? "button" : "radio";
  return (
    <Touchable label={label} role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.group, style]} />;
}

/** Keeps its chips on one line, which scrolls through the screen's margins when they do not fit. */
export function ScrollingChipGroup(props: ViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  text: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  scrollView: { marginHorizontal: -spacing.screen },
  scrollContent: { paddingHorizontal: spacing.screen },
});

import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCardRowStyles } from "./useCardRowStyles";
import { type ColorName, useHasLargeText } from "../../theme";
import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { Toggle } from "../inputs/Toggle";

type LabelProps = { icon: IconName; label: string; detail?: string; isDestructive?: boolean };

/** `children` are drawn below the label and its detail. */
function RowLabel({
  icon,
  label,
  detail,
  isDestructive,
  children,
}: PropsWithChildren<LabelProps>): ReactElement {
  return (
    <>
      <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />
      <View style={detail === undefined ? styles.shortLabel : styles.longLabel}>
        <Text color={isDestructive ? "danger" : "text"}>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}

type Props = LabelProps & {
  value?: string;
  /** Defaults to primary; use textSecondary for a value such as "Never". */
  valueColor?: ColorName;
  /** Shows a chevron. */
  opensScreen?: boolean;
  onPress: () => void;
};

/** A row of a Card: an icon, a label and an optional value, which large text moves below the label. */
export function PropertyRow({
  value,
  valueColor = "primary",
  opensScreen,
  onPress,
  ...labelProps
}: Props): ReactElement {
  const rowStyles = useCardRowStyles();
  const hasLargeText = useHasLargeText();
  const label = value === undefined ? labelProps.label : `${labelProps.label}, ${value}`;
  const valueText = value !== undefined && (
    <Text
      variant="bodyMedium"
      color={valueColor}
      numberOfLines={2}
      style={[styles.value, !hasLargeText && styles.trailingValue]}
    >
      {value}
    </Text>
  );
  return (
    <Touchable
      label={label}
      accessibilityHint={labelProps.detail}
      onPress={onPress}
      style={rowStyles.row}
      hoverStyle={rowStyles.hovered}
    >
      <RowLabel {...labelProps}>{hasLargeText && valueText}</RowLabel>
      {!hasLargeText && valueText}
      {opensScreen && <Icon name="chevron-forward" size={16} color="controlBorder" />}
    </Touchable>
  );
}

type SwitchRowProps = LabelProps & { isOn: boolean; disabled?: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ isOn, disabled, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  return (
    <View style={useCardRowStyles().row}>
      <RowLabel {...labelProps} />
      <Toggle label={labelProps.label} isOn={isOn} disabled={disabled} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  shortLabel: { flexGrow: 1, flexShrink: 1, minWidth: "20%" },
  longLabel: { flex: 1, gap: 1 },
  value: { fontSize: 15 },
  trailingValue: { flexShrink: 1, textAlign: "right" },
});

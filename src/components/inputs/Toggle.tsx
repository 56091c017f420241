import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "../../theme";

export type ToggleProps = {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      // Switch does not translate aria-label.
      accessibilityLabel={label}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.controlBorder, true: colors.switchTrack }}
    />
  );
}

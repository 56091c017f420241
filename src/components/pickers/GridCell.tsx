import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes } from "../../theme";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

type Props = {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isMarked?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function GridCell({
  text,
  label,
  columnCount,
  isSelected,
  isMarked,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={{ width: `${100 / columnCount}%` }}>
      <Touchable
        role="radio"
        label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={[styles.cell, isMarked && styles.marked, isSelected && styles.selected]}
        hoverStyle={!isSelected && styles.marked}
      >
        <Text variant="detailMedium" color={isSelected ? "buttonForeground" : "text"} style={styles.text}>
          {text}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  marked: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.buttonBackground },
  text: { fontSize: 14 },
}));

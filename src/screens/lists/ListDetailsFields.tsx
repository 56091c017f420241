import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Chip, ChipGroup } from "../../components/base/Chip";
import { ColorDot } from "../../components/base/ColorDot";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { TextField } from "../../components/inputs/TextField";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import type { List, ListColor } from "../../types/entities";

const COLOR_LABELS: Record<ListColor, string> = {
  blue: "Blue",
  green: "Green",
  gold: "Gold",
  rose: "Rose",
  violet: "Violet",
  teal: "Teal",
  slate: "Slate",
};

export const LIST_COLORS = Object.keys(COLOR_LABELS) as ListColor[];

type ListStyle = Pick<List, "kind" | "color">;

type Props = ListStyle & {
  nameProps: Omit<ComponentProps<typeof TextField>, "label">;
  onChange: (fields: Partial<ListStyle>) => void;
};

/** The name, color and kind of a list, for the content of a Sheet. */
export function ListDetailsFields({ nameProps, kind, color, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <TextField label="Name" enterKeyHint="done" {...nameProps} />
      <View style={styles.field}>
        <Text variant="label" color="textSecondary">
          Color
        </Text>
        <View role="radiogroup" aria-label="Color" style={styles.swatches}>
          {LIST_COLORS.map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              label={COLOR_LABELS[choice]}
              aria-checked={choice === color}
              onPress={() => onChange({ color: choice })}
              style={[styles.swatch, choice === color && styles.selectedSwatch]}
            >
              <ColorDot color={choice} size={32} />
            </Touchable>
          ))}
        </View>
      </View>
      <View style={styles.field}>
        <Text variant="label" color="textSecondary">
          Kind
        </Text>
        <ChipGroup role="radiogroup" aria-label="Kind">
          <Chip
            text="List"
            icon="list-outline"
            isSelected={kind === "list"}
            onPress={() => onChange({ kind: "list" })}
          />
          <Chip
            text="Project"
            icon="pie-chart-outline"
            isSelected={kind === "project"}
            onPress={() => onChange({ kind: "project" })}
          />
        </ChipGroup>
        <Text variant="detail" color="textSecondary">
          {kind === "list" ? "For everyday things that keep coming." : "Shows how far along you are."}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs, paddingTop: spacing.xs },
  // On the narrowest phone the row extends into the margins, so that it does not wrap.
  swatches: {
    width: "100%",
    minWidth: LIST_COLORS.length * sizes.touchTarget,
    alignSelf: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedSwatch: { borderWidth: 2, borderColor: colors.text },
}));

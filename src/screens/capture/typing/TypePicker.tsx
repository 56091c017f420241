import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ScrollingChipGroup } from "../../../components/base/Chip";
import { IconButton } from "../../../components/base/IconButton";
import type { Capture } from "../../../hooks/capture/useCapture";
import { spacing, useIsWide } from "../../../theme";
import { ROW_TYPE_STYLES, ROW_TYPES } from "../rowTypes";

export function TypePicker({ capture }: { capture: Capture }): ReactElement {
  const { draft, setDraft, close } = capture;
  return (
    <View style={styles.row}>
      <ScrollingChipGroup role="radiogroup" aria-label="Type" style={styles.chips}>
        {[null, ...ROW_TYPES].map((forcedType) => (
          <Chip
            key={forcedType ?? "auto"}
            text={forcedType === null ? "Auto" : ROW_TYPE_STYLES[forcedType].label}
            isSelected={forcedType === draft.forcedType}
            onPress={() => setDraft({ ...draft, forcedType })}
          />
        ))}
      </ScrollingChipGroup>
      {useIsWide() && <IconButton label="Close" icon="close" onPress={close} style={styles.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  close: { marginLeft: spacing.screen },
  chips: { columnGap: spacing.xs },
});

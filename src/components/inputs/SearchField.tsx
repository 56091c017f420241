import type { ReactElement } from "react";
import { View } from "react-native";

import { TextInput } from "./TextInput";
import { MAX_SEARCH_LENGTH } from "../../domain/search/searchText";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Icon } from "../base/Icon";
import { IconButton } from "../base/IconButton";

type Props = { label: string; value: string; autoFocus?: boolean; onChangeText: (text: string) => void };

export function SearchField({ label, value, autoFocus, onChangeText }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          variant="plain"
          color="controlBorder"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget + 2 },
}));

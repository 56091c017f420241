import { type ReactElement, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { fontFamilies, sizes, spacing, useTheme } from "../../theme";
import { Icon } from "../base/Icon";
import { IconButton } from "../base/IconButton";
import { FieldError } from "../inputs/FieldError";
import { TextInput, type TextInputHandle } from "../inputs/TextInput";

type Props = {
  label: string;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** A card's row for typing a new item. The keyboard stays up for the next one. */
export function AddRow({ label, text, error, onChangeText, onSubmit }: Props): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInputHandle>(null);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  function submitAndFocus(): void {
    onSubmit();
    focusInput();
  }

  return (
    <View>
      <View style={styles.row}>
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.icon}>
          <Icon name="add" size={22} color="primary" />
        </Pressable>
        <TextInput
          ref={inputRef}
          label={label}
          placeholder={label}
          placeholderTextColor={colors.primary}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          enterKeyHint="enter"
          submitBehavior="submit"
          style={[styles.input, text === "" && styles.placeholder]}
        />
        {text !== "" && (
          <IconButton
            label="Save"
            icon="arrow-up-circle"
            variant="plain"
            color="primary"
            onPress={submitAndFocus}
            style={styles.save}
          />
        )}
      </View>
      {error !== null && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const ICON_WIDTH = 48;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  icon: { width: ICON_WIDTH, minHeight: sizes.row, alignItems: "center", justifyContent: "center" },
  input: { flex: 1, minWidth: 0, minHeight: sizes.row, paddingVertical: spacing.md },
  save: { marginRight: spacing.xs },
  placeholder: { fontFamily: fontFamilies.medium },
  error: { paddingLeft: ICON_WIDTH, paddingRight: spacing.lg, paddingBottom: spacing.md },
});

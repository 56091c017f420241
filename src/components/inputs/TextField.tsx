import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FieldError } from "./FieldError";
import { TextInput, type TextInputProps } from "./TextInput";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Text } from "../base/Text";

type Props = TextInputProps & { error?: string | null };

/** A boxed input with its label above and its error below. */
export function TextField({ error, style, onFocus, onBlur, ...props }: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {props.label}
      </Text>
      <TextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

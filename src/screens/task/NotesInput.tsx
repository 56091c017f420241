import type { ReactElement } from "react";

import { FieldError } from "../../components/inputs/FieldError";
import { TextInput, type TextInputProps } from "../../components/inputs/TextInput";
import { createThemedStyles, sizes, spacing } from "../../theme";

type Props = Omit<TextInputProps, "label"> & { error: string | null };

/** A task's notes, under its title. */
export function NotesInput({ error, style, ...props }: Props): ReactElement {
  return (
    <>
      <TextInput
        label="Notes"
        placeholder="Add notes"
        multiline
        {...props}
        style={[useStyles().input, style]}
      />
      <FieldError message={error} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    color: colors.textSecondary,
  },
}));

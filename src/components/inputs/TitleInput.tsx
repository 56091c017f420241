import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldError } from "./FieldError";
import { TextInput, type TextInputProps } from "./TextInput";

type Props = TextInputProps & { error: string | null };

/** The editable heading of a detail screen. It wraps, and Return ends the edit. */
export function TitleInput({ error, ...props }: Props): ReactElement {
  return (
    <View>
      <TextInput
        variant="title"
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        maxFontSizeMultiplier={1.5}
        placeholder={props.label}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

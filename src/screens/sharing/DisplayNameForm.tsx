import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/base/Button";
import { TextField } from "../../components/inputs/TextField";
import { displayNameSchema } from "../../domain/sharing/protocol";
import { findTextError } from "../../domain/text/textFields";
import { spacing } from "../../theme";

type Props = {
  initialName: string;
  submitLabel: string;
  onSubmit: (displayName: string) => Promise<unknown>;
};

/** Asks for the name that the other members will see. */
export function DisplayNameForm({ initialName, submitLabel, onSubmit }: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const error = findTextError(displayNameSchema, name);

  function submit(): void {
    setHasSubmitted(true);
    if (error !== null || isBusy) return;
    setIsBusy(true);
    void onSubmit(name).finally(() => setIsBusy(false));
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Your name"
        placeholder="What the others call you"
        value={name}
        error={hasSubmitted ? error : null}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="go"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ControlProps } from "./controlProps";
import { useObservableState } from "./useObservableState";
import { Chip } from "../../src/components/base/Chip";
import { TextField } from "../../src/components/inputs/TextField";
import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { SwitchRow } from "../../src/components/rows/PropertyRow";
import type { SimulatedSpeech } from "../standIns/simulatedSpeech";

export function DictationControls({ simulator }: ControlProps): ReactElement {
  const { speech } = simulator.adapters;
  const { script, isAvailable, permission } = useObservableState(speech);
  return (
    <Section title="Dictation">
      <TextField
        multiline
        label="What the microphone hears"
        value={script}
        onChangeText={(text) => speech.setState({ script: text })}
      />
      <Card>
        <SwitchRow
          icon="mic-outline"
          label="Microphone allowed"
          isOn={permission !== "denied"}
          onChange={(isOn) => speech.setState({ permission: isOn ? "undetermined" : "denied" })}
        />
        <SwitchRow
          icon="hardware-chip-outline"
          label="On-device recognition"
          isOn={isAvailable}
          onChange={(isOn) => speech.setState({ isAvailable: isOn })}
        />
      </Card>
    </Section>
  );
}

export function DictationNotice({ speech }: { speech: SimulatedSpeech }): ReactElement | null {
  if (!useObservableState(speech).isListening) return null;
  return (
    <View style={styles.notice}>
      <Chip tone="selected" icon="flask-outline" text="Simulated speech: change it in the simulator" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: "absolute", top: 0, alignSelf: "center" },
});

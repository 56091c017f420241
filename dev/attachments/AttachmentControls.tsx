import type { ReactElement } from "react";

import { TextField } from "../../src/components/inputs/TextField";
import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { SwitchRow } from "../../src/components/rows/PropertyRow";
import type { ControlProps } from "../controls/controlProps";
import { useObservableState } from "../controls/useObservableState";

export function AttachmentControls({ simulator }: ControlProps): ReactElement {
  const { simulation } = simulator.adapters.attachments;
  const { pageText, isCameraAllowed, isStorageFull } = useObservableState(simulation);
  return (
    <Section title="Camera and files">
      <TextField
        multiline
        label="The page in front of the camera"
        value={pageText}
        onChangeText={(text) => simulation.setState({ pageText: text })}
      />
      <Card>
        <SwitchRow
          icon="camera-outline"
          label="Camera allowed"
          isOn={isCameraAllowed}
          onChange={(isOn) => simulation.setState({ isCameraAllowed: isOn })}
        />
        <SwitchRow
          icon="server-outline"
          label="No room for attachments"
          isOn={isStorageFull}
          onChange={(isOn) => simulation.setState({ isStorageFull: isOn })}
        />
      </Card>
    </Section>
  );
}

import type { ReactElement } from "react";

import { setUsesBrowserDirectory, usesBrowserDirectory } from "./createDevBackupAdapters";
import type { MemoryFile } from "./simulatedDestination";
import { Card } from "../../src/components/layout/Card";
import { Section } from "../../src/components/layout/Section";
import { PropertyRow, SwitchRow } from "../../src/components/rows/PropertyRow";
import { formatFileSize } from "../../src/domain/attachments/fileSizes";
import type { ControlProps } from "../controls/controlProps";
import { useObservableState } from "../controls/useObservableState";

export function BackupControls({ simulator }: ControlProps): ReactElement {
  const { simulatedDestination: destination, createExport } = simulator.adapters.backup;
  const { isConnected, isFull, files } = useObservableState(destination);

  async function downloadFile({ fileName, bytes }: MemoryFile): Promise<void> {
    const writer = await createExport(fileName);
    await writer.write(bytes);
    await writer.close();
  }

  return (
    <Section
      title="iCloud Drive"
      footnote="Automatic backups appear here until the page reloads. Tap one to download it."
    >
      <Card>
        <SwitchRow
          icon="cloud-outline"
          label="Signed in to iCloud"
          isOn={isConnected}
          onChange={(isOn) => destination.setState({ isConnected: isOn })}
        />
        <SwitchRow
          icon="server-outline"
          label="Cloud storage is full"
          isOn={isFull}
          onChange={(isOn) => destination.setState({ isFull: isOn })}
        />
        <SwitchRow
          icon="folder-outline"
          label="Use a real folder instead"
          detail="As the desktop app does. Reloads the page."
          isOn={usesBrowserDirectory()}
          onChange={setUsesBrowserDirectory}
        />
        {files.map((file) => (
          <PropertyRow
            key={file.fileName}
            icon="archive-outline"
            label={file.fileName}
            detail={formatFileSize(file.bytes.length)}
            onPress={() => void downloadFile(file)}
          />
        ))}
      </Card>
    </Section>
  );
}

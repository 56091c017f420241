import type { ReactElement } from "react";

import { AutomaticBackupSection } from "./AutomaticBackupSection";
import { ManualBackupSection } from "./ManualBackupSection";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { QueryContent } from "../../components/states/QueryContent";
import { useGetBackupSettingsQuery } from "../../hooks/backup/useBackup";

export function BackupScreen(): ReactElement {
  const query = useGetBackupSettingsQuery();
  return (
    <Screen>
      <ScreenHeader title="Backup" />
      <QueryContent query={query}>
        {(settings) => (
          <ScreenScrollView>
            <AutomaticBackupSection settings={settings} />
            <ManualBackupSection />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

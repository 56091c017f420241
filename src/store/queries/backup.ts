import type { AutomaticBackupSettings } from "../../services/backup/automaticBackup";
import { api, defineRuntimeQuery } from "../api";

export const { useGetBackupSettingsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getBackupSettings: build.query<AutomaticBackupSettings, void>(
      defineRuntimeQuery(["backup"], ({ backup }) => backup.automatic.getSettings()),
    ),
  }),
});

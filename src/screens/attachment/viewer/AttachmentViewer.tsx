import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";

import { AttachmentText } from "./AttachmentText";
import { PageViewer } from "./PageViewer";
import { EmptyMessage } from "../../../components/states/EmptyMessage";
import { getContentType } from "../../../domain/attachments/fileTypes";
import { useAttachmentActions } from "../../../hooks/attachments/useAttachmentActions";
import { usePreview } from "../../../hooks/attachments/usePreview";
import { useTheme } from "../../../theme";
import type { AttachmentSummary } from "../../../types/attachments";
import { EXPORT_LABELS } from "../exportLabels";

/** Small print stays sharp when a phone zooms in on a page of this width. */
const PAGE_PIXEL_WIDTH = 1800;

type Props = { attachment: AttachmentSummary };

function MissingFile(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView>
      <EmptyMessage
        illustration="problem"
        title="This file is missing"
        message="It’s no longer on this device. Restore a backup, or attach it again."
        action={{ label: "Open backups", onPress: () => navigation.navigate("Backup") }}
      />
    </ScrollView>
  );
}

function NoPreview({ attachment }: Props): ReactElement {
  const { exportMethod, exportFile } = useAttachmentActions(attachment);
  const isPdf = getContentType(attachment.mimeType) === "pdf";
  const reason = isPdf ? "This PDF has a password or is damaged." : "Offhand can’t show this file.";
  return (
    <ScrollView>
      <EmptyMessage
        illustration="note"
        title="No preview"
        message={`${reason} Another app may be able to open it.`}
        action={{ label: `${EXPORT_LABELS[exportMethod].label} the file`, onPress: exportFile }}
      />
    </ScrollView>
  );
}

export function AttachmentViewer({ attachment }: Props): ReactElement {
  const { colors } = useTheme();
  const [pageIndex, setPageIndex] = useState(0);
  const preview = usePreview(attachment, PAGE_PIXEL_WIDTH, pageIndex);
  switch (preview.status) {
    case "loading":
      return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
    case "missing":
      return <MissingFile />;
    case "none":
      return attachment.isSearchable ? (
        <AttachmentText attachmentId={attachment.id} />
      ) : (
        <NoPreview attachment={attachment} />
      );
    case "ready":
      return (
        <PageViewer
          attachment={attachment}
          imageUri={preview.uri}
          pageIndex={pageIndex}
          onPageChange={setPageIndex}
          onError={preview.reportFailure}
        />
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});

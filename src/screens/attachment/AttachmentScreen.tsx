import type { ReactElement } from "react";
import { View } from "react-native";

import { AttachmentMenuButton } from "./AttachmentMenuButton";
import { EXPORT_LABELS } from "./exportLabels";
import { AttachmentViewer } from "./viewer/AttachmentViewer";
import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { describeAttachment } from "../../domain/attachments/describeAttachment";
import { useAttachmentActions } from "../../hooks/attachments/useAttachmentActions";
import { useGetAttachmentQuery } from "../../hooks/attachments/useAttachments";
import type { AttachmentSummary } from "../../types/attachments";
import type { ScreenProps } from "../../types/navigation";

/** The name shares its line with three buttons. */
const MAX_HEADER_FONT_SCALE = 1.2;

type HeaderProps = { attachment: AttachmentSummary; onRemoved: () => void };

function AttachmentHeader({ attachment, onRemoved }: HeaderProps): ReactElement {
  const { exportMethod, exportFile } = useAttachmentActions(attachment);
  const title = (
    <View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        ellipsizeMode="middle"
      >
        {attachment.fileName}
      </Text>
      <Text
        variant="detail"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {describeAttachment(attachment)}
      </Text>
    </View>
  );
  const actions = (
    <>
      <IconButton {...EXPORT_LABELS[exportMethod]} onPress={exportFile} />
      <AttachmentMenuButton attachment={attachment} onRemoved={onRemoved} />
    </>
  );
  return <ScreenHeader title={title} actions={actions} />;
}

export function AttachmentScreen({ route, navigation }: ScreenProps<"Attachment">): ReactElement {
  const query = useGetAttachmentQuery(route.params.attachmentId);
  const attachment = query.currentData;
  return (
    <Screen isFullWidth>
      {attachment ? (
        <AttachmentHeader attachment={attachment} onRemoved={() => navigation.goBack()} />
      ) : (
        <ScreenHeader />
      )}
      <QueryContent query={{ ...query, data: attachment }}>
        {(data) => (data ? <AttachmentViewer attachment={data} /> : <MissingItem noun="attachment" />)}
      </QueryContent>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Text } from "../../../components/base/Text";
import { useScreenScrollStyles } from "../../../components/layout/Screen";
import { QueryContent } from "../../../components/states/QueryContent";
import { MAX_SEARCHABLE_TEXT_LENGTH } from "../../../domain/attachments/limits";
import { splitIntoPassages } from "../../../domain/attachments/searchableText";
import { useGetAttachmentTextQuery } from "../../../hooks/attachments/useAttachments";
import { sizes, spacing } from "../../../theme";

function Passages({ text }: { text: string }): ReactElement {
  const passages = splitIntoPassages(text);
  const truncationNotice = (
    <Text variant="detail" color="textSecondary" style={styles.notice}>
      The rest is too long to show or search. Open the file in another app to read all of it.
    </Text>
  );
  return (
    <FlatList
      tabIndex={0}
      data={passages}
      initialNumToRender={2}
      renderItem={({ item }) => <Text selectable>{item}</Text>}
      ListFooterComponent={text.length >= MAX_SEARCHABLE_TEXT_LENGTH ? truncationNotice : null}
      contentContainerStyle={[useScreenScrollStyles().contentContainerStyle, styles.content]}
    />
  );
}

/** The text of a text file, a PDF or a scan. */
export function AttachmentText({ attachmentId }: { attachmentId: string }): ReactElement {
  const query = useGetAttachmentTextQuery(attachmentId);
  return <QueryContent query={query}>{(text) => <Passages text={text} />}</QueryContent>;
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center", paddingTop: spacing.sm },
  notice: { marginTop: spacing.lg },
});

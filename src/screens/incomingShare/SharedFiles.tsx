import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { FieldError } from "../../components/inputs/FieldError";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { itemRowLayout } from "../../components/rows/ItemRow";
import { formatFileSize } from "../../domain/attachments/fileSizes";
import { findFileError, isImage } from "../../domain/system/shareDraft";
import type { SourceFile } from "../../types/adapters/attachments";
import { Thumbnail } from "../attachment/Thumbnail";

function SharedFileRow({ file, onRemove }: { file: SourceFile; onRemove: () => void }): ReactElement {
  const error = findFileError(file);
  return (
    <View style={[itemRowLayout.body, styles.row]}>
      <Thumbnail
        icon={error === null ? "document-text-outline" : "alert-circle-outline"}
        uri={error === null && isImage(file) ? file.uri : undefined}
      />
      <View style={itemRowLayout.texts}>
        <Text numberOfLines={1} ellipsizeMode="middle" color={error === null ? "text" : "textSecondary"}>
          {error === null ? file.name : "Won’t be attached"}
        </Text>
        <FieldError message={error} />
        {error === null && Boolean(file.sizeBytes) && (
          <Text variant="detail" color="textSecondary">
            {formatFileSize(file.sizeBytes ?? 0)}
          </Text>
        )}
      </View>
      <IconButton label={`Remove ${file.name}`} icon="close" variant="plain" onPress={onRemove} />
    </View>
  );
}

type Props = { files: SourceFile[]; onChange: (files: SourceFile[]) => void };

/** The files that saving will attach. */
export function SharedFiles({ files, onChange }: Props): ReactElement {
  return (
    <Section title="Attachments">
      <Card>
        {files.map((file) => (
          <SharedFileRow
            key={file.uri}
            file={file}
            onRemove={() => onChange(files.filter((other) => other !== file))}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 2 },
});

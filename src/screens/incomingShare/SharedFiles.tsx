import type { ReactElement } from "react";
import { Image, View } from "react-native";

import { Icon } from "../../components/base/Icon";
import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { FieldError } from "../../components/inputs/FieldError";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { formatFileSize } from "../../domain/attachments/fileSizes";
import { findFileError, isImage } from "../../domain/system/shareDraft";
import { createThemedStyles, radii, spacing } from "../../theme";
import type { SourceFile } from "../../types/adapters/attachments";

const THUMBNAIL_SIZE = 48;

function SharedFileRow({ file, onRemove }: { file: SourceFile; onRemove: () => void }): ReactElement {
  const styles = useStyles();
  const error = findFileError(file);
  return (
    <View style={styles.row}>
      {error === null && isImage(file) ? (
        <Image aria-hidden source={{ uri: file.uri }} resizeMethod="resize" style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon
            name={error === null ? "document-text-outline" : "alert-circle-outline"}
            color="textSecondary"
          />
        </View>
      )}
      <View style={styles.texts}>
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

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.checkbox,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: 1 },
}));

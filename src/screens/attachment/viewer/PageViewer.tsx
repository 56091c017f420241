import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AttachmentText } from "./AttachmentText";
import { ZoomableImage } from "./ZoomableImage";
import { Button } from "../../../components/base/Button";
import { IconButton } from "../../../components/base/IconButton";
import { Text } from "../../../components/base/Text";
import { spacing } from "../../../theme";
import type { AttachmentSummary } from "../../../types/attachments";

type PagerProps = { pageIndex: number; pageCount: number; onStep: (step: number) => void };

function Pager({ pageIndex, pageCount, onStep }: PagerProps): ReactElement {
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={styles.pager}>
      <IconButton
        label="Previous page"
        icon="chevron-back"
        disabled={pageIndex === 0}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="detailMedium" color="textSecondary" style={styles.pageNumber}>
        {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton label="Next page" icon="chevron-forward" disabled={isLastPage} onPress={() => onStep(1)} />
    </View>
  );
}

type Props = {
  attachment: AttachmentSummary;
  imageUri: string;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onError: () => void;
};

/** A photo, or one page of a PDF, above a button for each gesture. */
export function PageViewer({ attachment, imageUri, pageIndex, onPageChange, onError }: Props): ReactElement {
  const [showsText, setShowsText] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const { id, fileName, isSearchable } = attachment;
  const pageCount = attachment.pageCount ?? 1;

  function stepPage(step: number): void {
    setIsZoomed(false);
    onPageChange(Math.min(Math.max(pageIndex + step, 0), pageCount - 1));
  }

  function toggleText(): void {
    setIsZoomed(false);
    setShowsText(!showsText);
  }

  return (
    <>
      <View style={styles.content}>
        {showsText ? (
          <AttachmentText attachmentId={id} />
        ) : (
          <ZoomableImage
            uri={imageUri}
            label={pageCount > 1 ? `Page ${pageIndex + 1} of ${fileName}` : fileName}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onSwipe={stepPage}
            onError={onError}
          />
        )}
      </View>
      <View style={[styles.toolbar, { paddingBottom }]}>
        {!showsText && pageCount > 1 && (
          <Pager pageIndex={pageIndex} pageCount={pageCount} onStep={stepPage} />
        )}
        {!showsText && (
          <IconButton
            label={isZoomed ? "Zoom out" : "Zoom in"}
            icon={isZoomed ? "contract-outline" : "expand-outline"}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        )}
        {showsText && (
          <Button variant="pill" label="Show the pages" icon="document-outline" onPress={toggleText} />
        )}
        {!showsText && isSearchable && (
          <IconButton label="Show the text" icon="text-outline" onPress={toggleText} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  pager: { flexDirection: "row", alignItems: "center", marginRight: spacing.md },
  pageNumber: { minWidth: 64, paddingHorizontal: spacing.xs, textAlign: "center" },
});

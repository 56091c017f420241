import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SearchResultList } from "./SearchResultList";
import { Button } from "../../components/base/Button";
import { IconButton } from "../../components/base/IconButton";
import { SearchField } from "../../components/inputs/SearchField";
import { KeyboardInset } from "../../components/layout/KeyboardInset";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { FIRST_PAGE_LIMITS } from "../../domain/search/searchPages";
import { spacing, useIsWide, useHasLargeText } from "../../theme";
import type { ScreenProps } from "../../types/navigation";

function CancelButton({ onPress }: { onPress: () => void }): ReactElement {
  if (useHasLargeText()) return <IconButton label="Cancel" icon="close" onPress={onPress} />;
  return <Button variant="link" label="Cancel" onPress={onPress} />;
}

export function SearchScreen({ navigation }: ScreenProps<"Search">): ReactElement {
  const isWide = useIsWide();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.field}>
          <SearchField label="Search everything" value={text} autoFocus onChangeText={setText} />
        </View>
        {!isWide && <CancelButton onPress={() => navigation.goBack()} />}
      </View>
      {query === "" ? (
        <ScreenScrollView>
          <EmptyMessage
            illustration="search"
            title="Find anything"
            message="Tasks, lists, events, notes and answers, even the words inside a scan."
          />
        </ScreenScrollView>
      ) : (
        <KeyboardInset>
          <SearchResultList query={query} firstPageLimits={FIRST_PAGE_LIMITS} />
        </KeyboardInset>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
});

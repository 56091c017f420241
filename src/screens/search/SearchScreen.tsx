import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SearchResultList } from "./SearchResultList";
import { Button } from "../../components/base/Button";
import { SearchField } from "../../components/inputs/SearchField";
import { KeyboardInset } from "../../components/layout/KeyboardInset";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { FIRST_PAGE_LIMITS } from "../../domain/search/searchPages";
import { spacing, useIsWide } from "../../theme";
import type { ScreenProps } from "../../types/navigation";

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
        {!isWide && <Button variant="link" label="Cancel" onPress={() => navigation.goBack()} />}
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

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PageTitle } from "./PageTitle";
import { createMoveActions, ReorderableLists } from "./ReorderableLists";
import { useListMenu } from "./useListMenu";
import { useNewListSheet } from "./useNewListSheet";
import { Button } from "../../components/base/Button";
import { IconButton } from "../../components/base/IconButton";
import { CardList, type CardSection } from "../../components/layout/CardList";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { QueryContent } from "../../components/states/QueryContent";
import { INBOX_ID } from "../../domain/newEntities";
import { useListActions } from "../../hooks/lists/useListActions";
import { useGetListsQuery } from "../../hooks/lists/useLists";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { spacing } from "../../theme";
import type { List, ListKind } from "../../types/entities";
import type { ListSummary } from "../../types/summaries";
import { SearchButton } from "../common/SearchButton";

export type PageContent = {
  /** Lists and projects alike. */
  lists: ListSummary[];
  getActions: (list: List) => MenuAction[];
  openNewListSheet: () => void;
};

type Props = { kind: ListKind; createSections: (content: PageContent) => (CardSection | false)[] };

function PageLinks({ onReorder }: { onReorder?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Button
        variant="link"
        icon="people-outline"
        label="Join a shared list"
        onPress={() => navigation.navigate("Join")}
      />
      {onReorder && <Button variant="link" icon="swap-vertical" label="Reorder" onPress={onReorder} />}
    </View>
  );
}

/** What the Lists and Projects pages share: the header, creating, the menus and reordering. */
export function ListsPage({ kind, createSections }: Props): ReactElement {
  const query = useGetListsQuery();
  const menu = useListMenu();
  const newList = useNewListSheet(kind);
  const { reorderLists } = useListActions();
  const [isReordering, setIsReordering] = useState(false);
  const saveOrder = (lists: List[]): void => void reorderLists(lists);
  useAndroidBack(isReordering ? () => setIsReordering(false) : null);

  function getMovableLists(listKind: ListKind): List[] {
    return query.data?.filter((list) => list.kind === listKind && list.id !== INBOX_ID) ?? [];
  }

  function getActions(list: List): MenuAction[] {
    return menu.getActions(list, createMoveActions(list, getMovableLists(list.kind), saveOrder));
  }

  function renderBody(lists: ListSummary[]): ReactElement {
    const movableLists = getMovableLists(kind);
    if (isReordering) return <ReorderableLists lists={movableLists} onReorder={saveOrder} />;
    const links = <PageLinks onReorder={movableLists.length > 1 ? () => setIsReordering(true) : undefined} />;
    return (
      <CardList
        sections={[
          ...createSections({ lists, getActions, openNewListSheet: newList.openSheet }),
          { key: "links", header: links },
        ]}
      />
    );
  }

  return (
    <Screen>
      {isReordering ? (
        <ScreenHeader
          title="Reorder"
          actions={<Button variant="pill" label="Done" onPress={() => setIsReordering(false)} />}
        />
      ) : (
        <ScreenHeader
          title={<PageTitle kind={kind} />}
          actions={
            <>
              <SearchButton />
              <IconButton label={`New ${kind}`} icon="add" onPress={newList.openSheet} />
            </>
          }
        />
      )}
      <QueryContent query={query}>{renderBody}</QueryContent>
      {menu.sheet}
      {newList.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xxl },
});

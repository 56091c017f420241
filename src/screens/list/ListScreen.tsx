import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListSections } from "./ListSections";
import { IconButton } from "../../components/base/IconButton";
import { StarButton } from "../../components/base/StarButton";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { useDateFormatter } from "../../components/useDateFormatter";
import { INBOX_ID } from "../../domain/newEntities";
import { useListActions } from "../../hooks/lists/useListActions";
import { useListDetail } from "../../hooks/lists/useListDetail";
import type { List } from "../../types/entities";
import type { ScreenProps } from "../../types/navigation";
import { OptionsButton } from "../common/OptionsButton";
import { useListMenu } from "../lists/useListMenu";

function ListHeaderActions({ list }: { list: List }): ReactElement {
  const navigation = useNavigation();
  const { toggleFavorite } = useListActions();
  const menu = useListMenu(() => navigation.goBack());
  const listId = list.id;
  const addEventAction: MenuAction = {
    label: "Add an event",
    icon: "calendar-outline",
    onPress: () => navigation.navigate("NewEvent", { listId }),
  };
  return (
    <>
      <StarButton
        name={`this ${list.kind}`}
        isStarred={list.isFavorite}
        onPress={() => void toggleFavorite(list)}
      />
      {listId !== INBOX_ID && (
        <IconButton
          label={`Share this ${list.kind}`}
          icon="person-add-outline"
          onPress={() => navigation.navigate("Share", { listId })}
        />
      )}
      <OptionsButton
        label="List options"
        title={list.name}
        actions={menu.getActions(list, [addEventAction])}
      />
      {menu.sheet}
    </>
  );
}

export function ListScreen({ route }: ScreenProps<"List">): ReactElement {
  const query = useListDetail(route.params.listId, useDateFormatter().today);
  return (
    <Screen>
      <ScreenHeader actions={query.data && <ListHeaderActions list={query.data.list} />} />
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <ListSections key={detail.list.id} detail={detail} onEndReached={query.loadMore} />
          ) : (
            <MissingItem noun="list" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

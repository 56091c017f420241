import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyMessage } from "./EmptyMessage";

type Props = { noun: string };

/** What a link or notification opens when its item no longer exists. */
export function MissingItem({ noun }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView>
      <EmptyMessage
        illustration="search"
        title={`This ${noun} is gone`}
        message="It was deleted, or it isn’t on this device. Deleted items can be restored for 30 days."
        action={{ label: "Open Recently deleted", onPress: () => navigation.navigate("RecentlyDeleted") }}
      />
    </ScrollView>
  );
}

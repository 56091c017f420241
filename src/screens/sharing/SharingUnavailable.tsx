import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyMessage } from "../../components/states/EmptyMessage";

export const UNAVAILABLE_MESSAGE =
  "This copy of Offhand was built without a sharing server. Everything else works, and your lists stay on this device.";

export function SharingUnavailable(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyMessage
      illustration="people"
      title="Sharing isn’t set up"
      message={UNAVAILABLE_MESSAGE}
      action={{ label: "Go back", onPress: () => navigation.goBack() }}
    />
  );
}

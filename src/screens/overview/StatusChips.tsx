import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "../../components/base/Chip";
import { EVENT_KIND_BADGES } from "../../components/entityIcons";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { DateFormatter } from "../../domain/dateFormatter";
import { formatCount } from "../../domain/text/formatCount";
import { spacing } from "../../theme";
import type { CalendarEvent } from "../../types/entities";

function describeAbsence({ person, title, schedule }: CalendarEvent, formatter: DateFormatter): string {
  const lastDay = formatter.formatRelativeDay(schedule.endDate).replace("Tomorrow", "tomorrow");
  const duration = schedule.endDate === formatter.today ? "today" : `until ${lastDay}`;
  if (person === null) return `${title} ${duration}`;
  return person === "Me" ? `You’re away ${duration}` : `${person} is away ${duration}`;
}

type Props = { awayEvents: CalendarEvent[]; openQuestionCount: number };

export function StatusChips({ awayEvents, openQuestionCount }: Props): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const [firstEvent] = awayEvents;
  return (
    <ChipGroup style={styles.chips}>
      {firstEvent && (
        <Chip
          tone="accent"
          icon={EVENT_KIND_BADGES[firstEvent.kind].icon}
          text={
            awayEvents.length === 1 ? describeAbsence(firstEvent, formatter) : `${awayEvents.length} away now`
          }
          onPress={() => navigation.navigate("Tabs", { screen: "Events" })}
        />
      )}
      {openQuestionCount > 0 && (
        <Chip
          tone="question"
          icon="help-circle-outline"
          text={formatCount(openQuestionCount, "open question")}
          onPress={() => navigation.navigate("Questions")}
        />
      )}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { NothingDue } from "./NothingDue";
import { StatusChips } from "./StatusChips";
import { getListIcon } from "../../components/entityIcons";
import { CardList } from "../../components/layout/CardList";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { ShortcutTile, TileGrid } from "../../components/rows/ShortcutTile";
import { useDateFormatter } from "../../components/useDateFormatter";
import { isAwayOn } from "../../domain/events/occurrences";
import type { Overview } from "../../hooks/overview/useOverview";
import type { ListSummary } from "../../types/summaries";
import { EventItem } from "../common/EventItem";
import { QuestionItem } from "../common/QuestionItem";
import { TaskItem } from "../common/TaskItem";

function FavoriteLists({ lists }: { lists: ListSummary[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Favorites" />
      <TileGrid>
        {lists.map((list) => (
          <ShortcutTile
            key={list.id}
            icon={getListIcon(list)}
            color={list.color}
            title={list.name}
            detail={`${list.openCount} open`}
            onPress={() => navigation.navigate("List", { listId: list.id })}
          />
        ))}
      </TileGrid>
    </>
  );
}

type Props = { overview: Overview; onEndReached: () => void };

export function OverviewSections({ overview, onEndReached }: Props): ReactElement {
  const { tasks, dueTaskCount, dueQuestions, openQuestionCount, events, lists } = overview;
  const { today } = useDateFormatter();
  const awayEvents = events.filter((event) => isAwayOn(event, today));
  const favoriteLists = lists.filter((list) => list.isFavorite);
  const todayRows = [
    ...dueQuestions.map((question) => <QuestionItem key={question.id} question={question} />),
    ...tasks.map((task) => <TaskItem key={task.id} task={task} context="today" />),
  ];
  const hasOtherSections = events.length > 0 || favoriteLists.length > 0;
  return (
    <CardList
      onEndReached={onEndReached}
      sections={[
        (awayEvents.length > 0 || openQuestionCount > 0) && {
          key: "status",
          header: <StatusChips awayEvents={awayEvents} openQuestionCount={openQuestionCount} />,
        },
        todayRows.length === 0
          ? { key: "empty", header: <NothingDue isCompact={hasOtherSections} /> }
          : {
              key: "today",
              header: (
                <SectionHeading
                  title="Today"
                  trailing={dueTaskCount > 0 ? `${dueTaskCount} to do` : undefined}
                />
              ),
              rows: todayRows,
            },
        events.length > 0 && {
          key: "events",
          header: <SectionHeading title="Next 7 days" />,
          rows: events.map((event) => <EventItem key={event.id} event={event} />),
        },
        favoriteLists.length > 0 && { key: "favorites", header: <FavoriteLists lists={favoriteLists} /> },
      ]}
    />
  );
}

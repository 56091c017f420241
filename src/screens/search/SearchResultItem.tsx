import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MatchedSnippet, MatchedTitle } from "./MatchedTexts";
import { IconBadge } from "../../components/base/IconBadge";
import { getListIcon } from "../../components/entityIcons";
import { EventRow } from "../../components/rows/EventRow";
import { ItemRow } from "../../components/rows/ItemRow";
import { NoteRow } from "../../components/rows/NoteRow";
import { QuestionRow } from "../../components/rows/QuestionRow";
import { RowDetails } from "../../components/rows/RowDetails";
import { TaskRow } from "../../components/rows/TaskRow";
import { useDateFormatter } from "../../components/useDateFormatter";
import { getLocalDate } from "../../domain/calendarDates";
import { getOccurrenceFrom } from "../../domain/events/occurrences";
import { createNotePreview } from "../../domain/notes/notePreview";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { SearchResult } from "../../types/search";

/** The item's usual row, with the matches highlighted. */
export function SearchResultItem({ result }: { result: SearchResult }): ReactElement {
  const navigation = useNavigation();
  const { today, formatDate } = useDateFormatter();
  const { toggleTask } = useTaskActions();
  const { groupName, item, title, snippet } = result;
  const isDone = groupName === "task" && item.status === "done";
  const content = {
    titleContent: title.text === "" ? undefined : <MatchedTitle title={title} isDone={isDone} />,
    children: snippet && <MatchedSnippet snippet={snippet} />,
  };

  switch (groupName) {
    case "task":
      return (
        <TaskRow
          {...content}
          task={item}
          context="anywhere"
          onToggle={() => toggleTask(item)}
          onPress={() => navigation.navigate("Task", { taskId: item.id })}
        >
          {content.children}
          {item.completedAt !== null && (
            <RowDetails
              details={[{ text: `Completed ${formatDate(getLocalDate(new Date(item.completedAt)))}` }]}
            />
          )}
        </TaskRow>
      );
    case "list":
      return (
        <ItemRow
          {...content}
          title={item.name}
          details={[{ text: `${item.openCount} open` }]}
          leading={<IconBadge icon={getListIcon(item)} color={item.color} />}
          onPress={() => navigation.navigate("List", { listId: item.id })}
        />
      );
    case "event":
      return (
        <EventRow
          {...content}
          event={getOccurrenceFrom(item, today)}
          showsDate
          onPress={() => navigation.navigate("Event", { eventId: item.id })}
        />
      );
    case "note":
      return (
        <NoteRow
          {...content}
          note={createNotePreview(item)}
          onPress={() => navigation.navigate("Note", { noteId: item.id })}
        />
      );
    case "question":
    case "answer":
      return (
        <QuestionRow
          {...content}
          question={item}
          onPress={() => navigation.navigate("Question", { questionId: item.id })}
        />
      );
  }
}

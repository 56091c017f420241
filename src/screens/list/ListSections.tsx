import { type ReactElement, useState } from "react";

import { ListHeading } from "./ListHeading";
import { SectionToggle } from "./SectionToggle";
import { Button } from "../../components/base/Button";
import { CardList } from "../../components/layout/CardList";
import { AddRow } from "../../components/rows/AddRow";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { formatCount } from "../../domain/text/formatCount";
import { titleSchema } from "../../domain/text/textFields";
import { useQuickAdd } from "../../hooks/capture/useQuickAdd";
import type { ListDetail } from "../../hooks/lists/useListDetail";
import { useAddRowDraft } from "../../hooks/tasks/useAddRowDraft";
import type { TaskSummary } from "../../types/summaries";
import { EventItem } from "../common/EventItem";
import { QuestionItem } from "../common/QuestionItem";
import { TaskItem } from "../common/TaskItem";

const PREVIEW_ROW_COUNT = 3;
/** With more open tasks than fit on a phone, "Add a task" comes first so that it needs no scrolling. */
const MAX_TASKS_ABOVE_ADD_ROW = 8;

/** Returns the first of `rows` and a button for the rest, so that events and questions leave room for tasks. */
function usePreviewRows(rows: ReactElement[], noun: string): ReactElement[] {
  const [showsAll, setShowsAll] = useState(false);
  const hiddenCount = rows.length - PREVIEW_ROW_COUNT;
  if (showsAll || hiddenCount <= 0) return rows;
  return [
    ...rows.slice(0, PREVIEW_ROW_COUNT),
    <Button
      key="more"
      variant="link"
      label={`Show ${formatCount(hiddenCount, `more ${noun}`)}`}
      onPress={() => setShowsAll(true)}
    />,
  ];
}

function renderTask(task: TaskSummary): ReactElement {
  return <TaskItem key={task.id} task={task} context="list" isSwipeable />;
}

type Props = { detail: ListDetail; onEndReached: () => void };

export function ListSections({ detail, onEndReached }: Props): ReactElement {
  const { list, upcomingEvents, openQuestions, openTasks, doneTasks, pastEvents, pastEventCount } = detail;
  const quickAdd = useQuickAdd();
  const draft = useAddRowDraft(titleSchema, (text) => quickAdd(text, { listId: list.id }));
  // Decided once, so that the row does not move while the user types in it.
  const [isAddRowFirst] = useState(list.openCount > MAX_TASKS_ABOVE_ADD_ROW);
  const addRow = <AddRow key="add" label="Add a task" {...draft} />;
  const taskRows = openTasks.map(renderTask);
  const eventRows = usePreviewRows(
    upcomingEvents.map((event) => <EventItem key={event.id} event={event} showsList={false} />),
    "event",
  );
  const questionRows = usePreviewRows(
    openQuestions.map((question) => <QuestionItem key={question.id} question={question} showsList={false} />),
    "question",
  );
  const isEmpty =
    taskRows.length + list.doneCount + eventRows.length + questionRows.length + pastEventCount === 0;
  return (
    <CardList
      hasInput
      onEndReached={onEndReached}
      sections={[
        { key: "heading", header: <ListHeading list={list} /> },
        { key: "events", rows: eventRows },
        { key: "questions", rows: questionRows },
        { key: "open", rows: isAddRowFirst ? [addRow, ...taskRows] : [...taskRows, addRow] },
        isEmpty && {
          key: "empty",
          header: (
            <EmptyMessage
              illustration={list.kind}
              title="Nothing here yet"
              message="Type it as you’d say it, like “Call Sam tomorrow at 3”."
            />
          ),
        },
        list.doneCount > 0 && {
          key: "done",
          header: (
            <SectionToggle
              title="Completed"
              rowCount={list.doneCount}
              isExpanded={doneTasks.isExpanded}
              onPress={doneTasks.toggle}
            />
          ),
          rows: doneTasks.rows.map(renderTask),
        },
        pastEventCount > 0 && {
          key: "pastEvents",
          header: (
            <SectionToggle
              title="Past events"
              rowCount={pastEventCount}
              isExpanded={pastEvents.isExpanded}
              onPress={pastEvents.toggle}
            />
          ),
          rows: pastEvents.rows.map((event) => <EventItem key={event.id} event={event} showsList={false} />),
        },
      ]}
    />
  );
}

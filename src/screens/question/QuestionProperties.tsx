import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Card } from "../../components/layout/Card";
import { ChoiceSheet } from "../../components/overlays/ChoiceSheet";
import { createListChoices } from "../../components/pickers/choices";
import { DateRow } from "../../components/pickers/PickerRows";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { useLists } from "../../hooks/lists/useLists";
import { useQuestionEditor } from "../../hooks/questions/useQuestions";
import type { QuestionSummary } from "../../types/summaries";

/** A question on a task is in that task's list, so it shows the task instead of a list. */
export function QuestionProperties({ question }: { question: QuestionSummary }): ReactElement {
  const navigation = useNavigation();
  const lists = useLists();
  const { updateFields } = useQuestionEditor(question);
  const [isChoosingList, setIsChoosingList] = useState(false);
  const { taskId, taskTitle } = question;
  return (
    <>
      <Card>
        {taskId !== null && taskTitle !== null ? (
          <PropertyRow
            icon="checkbox-outline"
            label="Task"
            value={taskTitle}
            onPress={() => navigation.navigate("Task", { taskId })}
          />
        ) : (
          <PropertyRow
            icon="albums-outline"
            label="List"
            value={question.listName}
            onPress={() => setIsChoosingList(true)}
          />
        )}
        {question.status === "open" && (
          <DateRow
            label="Due"
            value={question.dueDate}
            onChange={(dueDate) => void updateFields({ dueDate })}
            onClear={() => void updateFields({ dueDate: null })}
          />
        )}
      </Card>
      {isChoosingList && (
        <ChoiceSheet
          title="List"
          choices={createListChoices(lists)}
          value={question.listId}
          onSelect={(listId) => void updateFields({ listId })}
          onClose={() => setIsChoosingList(false)}
        />
      )}
    </>
  );
}

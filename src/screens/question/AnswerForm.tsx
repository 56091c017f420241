import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState, useTransition } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/base/Button";
import { TextField } from "../../components/inputs/TextField";
import { Card } from "../../components/layout/Card";
import { PropertyRow, SwitchRow } from "../../components/rows/PropertyRow";
import { answerSchema, draftAnswerSchema, getAnswerLines } from "../../domain/questions/answers";
import { formatCount } from "../../domain/text/formatCount";
import { findTextError } from "../../domain/text/textFields";
import { useQuestionEditor } from "../../hooks/questions/useQuestions";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import { spacing } from "../../theme";
import type { QuestionSummary } from "../../types/summaries";

const CREATE_TASKS_LABEL = "Create tasks from answer";

/** The answer saves as it is typed. The question stays open until "Save answer". */
export function AnswerForm({ question }: { question: QuestionSummary }): ReactElement {
  const navigation = useNavigation();
  const editor = useQuestionEditor(question);
  const isOpen = question.status === "open";
  const { inputProps, error } = useAutosavedText(
    question.answer ?? "",
    isOpen ? draftAnswerSchema : answerSchema,
    (text) => editor.updateFields({ answer: text || null }),
  );
  const [createsTasks, setCreatesTasks] = useState(false);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const answer = inputProps.value;
  const answerError = findTextError(answerSchema, answer);
  const lineCount = getAnswerLines(answer).length;
  const taskDetail =
    lineCount === 0
      ? "One per line"
      : `${formatCount(lineCount, "task")} in ${question.listName}, one per line`;

  /** Stores the typed text first, and leaves once `save` has succeeded. */
  function submit(save: () => Promise<boolean>): void {
    setHasTriedSaving(true);
    if (answerError !== null || isSaving) return;
    inputProps.onBlur();
    startSaving(async () => {
      if (await save()) navigation.goBack();
    });
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Answer"
        placeholder="What did you find out?"
        multiline
        {...inputProps}
        error={hasTriedSaving ? answerError : error}
        style={styles.input}
      />
      {isOpen ? (
        <>
          <Card>
            <SwitchRow
              icon="list-outline"
              label={CREATE_TASKS_LABEL}
              detail={taskDetail}
              isOn={createsTasks}
              onChange={setCreatesTasks}
            />
          </Card>
          <Button
            label="Save answer"
            isBusy={isSaving}
            onPress={() => submit(() => editor.saveAnswer(answer, createsTasks))}
          />
        </>
      ) : (
        <Card>
          <PropertyRow
            icon="list-outline"
            label={CREATE_TASKS_LABEL}
            detail={taskDetail}
            onPress={() => submit(() => editor.createTasks(answer))}
          />
          <PropertyRow
            icon="arrow-undo-outline"
            label="Reopen question"
            onPress={() => void editor.reopen()}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
  input: { minHeight: 118 },
});

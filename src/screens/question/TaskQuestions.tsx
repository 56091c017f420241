import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { Card } from "../../components/layout/Card";
import { AddRow } from "../../components/rows/AddRow";
import { RowPreview } from "../../components/rows/RowPreview";
import { questionSchema } from "../../domain/questions/answers";
import { useAddTaskQuestion, useGetTaskQuestionsQuery } from "../../hooks/questions/useQuestions";
import { useAddRowDraft } from "../../hooks/tasks/useAddRowDraft";
import { createThemedStyles, radii, spacing, useHasLargeText } from "../../theme";
import type { Question, Task } from "../../types/entities";

function QuestionCard({ question }: { question: Question }): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isOpen = question.status === "open";
  const statusLabel = isOpen ? "Open question" : "Answered";
  return (
    <Touchable
      label={`${statusLabel}: ${question.text}`}
      onPress={() => navigation.navigate("Question", { questionId: question.id })}
      style={[styles.card, isOpen && styles.openCard]}
    >
      <View style={styles.texts}>
        <Text variant="label" color={isOpen ? "question" : "success"}>
          {statusLabel}
        </Text>
        <Text>{question.text}</Text>
        {!isOpen && <RowPreview text={question.answer ?? ""} />}
      </View>
      {isOpen && !hasLargeText && (
        <View style={styles.pill}>
          <Text variant="detailMedium" color="question">
            Answer
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** The questions on a task, and a row to attach another. */
export function TaskQuestions({ task }: { task: Task }): ReactElement {
  const { currentData: questions = [] } = useGetTaskQuestionsQuery(task.id);
  const draft = useAddRowDraft(questionSchema, useAddTaskQuestion(task.id));
  return (
    <>
      {questions.map((question) => (
        <QuestionCard key={question.id} question={question} />
      ))}
      <Card>
        <AddRow label="Add a question" {...draft} />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  openCard: { borderColor: colors.questionContainer, backgroundColor: colors.questionContainer },
  texts: { flex: 1, gap: 2 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

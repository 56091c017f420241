import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { createDeleteAction } from "./createDeleteAction";
import { QuestionRow } from "../../components/rows/QuestionRow";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import type { QuestionSummary } from "../../types/summaries";

type Props = { question: QuestionSummary; showsList?: boolean };

export function QuestionItem({ question, showsList }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteQuestion = useDeleteItem("question");
  return (
    <QuestionRow
      question={question}
      showsList={showsList}
      actions={[createDeleteAction(() => deleteQuestion(question.id, question.text))]}
      onPress={() => navigation.navigate("Question", { questionId: question.id })}
    />
  );
}

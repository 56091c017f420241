import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { QuestionRow } from "../../components/rows/QuestionRow";
import type { QuestionSummary } from "../../types/summaries";

type Props = { question: QuestionSummary; showsList?: boolean };

export function QuestionItem({ question, showsList }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <QuestionRow
      question={question}
      showsList={showsList}
      onPress={() => navigation.navigate("Question", { questionId: question.id })}
    />
  );
}

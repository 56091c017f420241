import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AnswerForm } from "./AnswerForm";
import { QuestionProperties } from "./QuestionProperties";
import { Text } from "../../components/base/Text";
import { TitleInput } from "../../components/inputs/TitleInput";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { useDateFormatter } from "../../components/useDateFormatter";
import { getLocalDate } from "../../domain/calendarDates";
import { questionSchema } from "../../domain/questions/answers";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import { useGetQuestionQuery, useQuestionEditor } from "../../hooks/questions/useQuestions";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import type { ScreenProps } from "../../types/navigation";
import type { QuestionSummary } from "../../types/summaries";
import { createDeleteAction } from "../common/createDeleteAction";
import { OptionsButton } from "../common/OptionsButton";

type Props = { question: QuestionSummary };

function QuestionOptions({ question }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteQuestion = useDeleteItem("question");
  const deleteAction = createDeleteAction(() => {
    navigation.goBack();
    deleteQuestion(question.id, question.text);
  }, "Delete question");
  return <OptionsButton label="Question options" title={question.text} actions={[deleteAction]} />;
}

function QuestionBody({ question }: Props): ReactElement {
  const { formatDate } = useDateFormatter();
  const { updateFields } = useQuestionEditor(question);
  const title = useAutosavedText(question.text, questionSchema, (text) => updateFields({ text }));
  const { answeredAt } = question;
  return (
    <ScreenScrollView>
      <Text variant="label" color={answeredAt === null ? "question" : "success"}>
        {answeredAt === null ? "Open question" : `Answered ${formatDate(getLocalDate(new Date(answeredAt)))}`}
      </Text>
      <TitleInput label="Question" {...title.inputProps} error={title.error} />
      <QuestionProperties question={question} />
      <AnswerForm question={question} />
    </ScreenScrollView>
  );
}

export function QuestionScreen({ route }: ScreenProps<"Question">): ReactElement {
  const query = useGetQuestionQuery(route.params.questionId);
  return (
    <Screen>
      <ScreenHeader actions={query.data && <QuestionOptions question={query.data} />} />
      <QueryContent query={query}>
        {(question) =>
          question ? <QuestionBody key={question.id} question={question} /> : <MissingItem noun="question" />
        }
      </QueryContent>
    </Screen>
  );
}

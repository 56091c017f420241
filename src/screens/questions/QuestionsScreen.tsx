import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/base/IconButton";
import { SegmentedTabs } from "../../components/base/SegmentedTabs";
import { SearchField } from "../../components/inputs/SearchField";
import { CardList } from "../../components/layout/CardList";
import { KeyboardInset } from "../../components/layout/KeyboardInset";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { SEARCH_PAGE_SIZE } from "../../domain/search/searchPages";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";
import { useAnsweredQuestions, useOpenQuestions } from "../../hooks/questions/useQuestions";
import type { PagedRows } from "../../hooks/usePagedRows";
import { spacing } from "../../theme";
import type { Question } from "../../types/entities";
import type { QuestionSummary } from "../../types/summaries";
import { QuestionItem } from "../common/QuestionItem";
import { SearchResultList } from "../search/SearchResultList";

const TABS: { value: Question["status"]; label: string }[] = [
  { value: "open", label: "Open" },
  { value: "answered", label: "Archive" },
];
const ARCHIVE_SEARCH_LIMITS = { answer: SEARCH_PAGE_SIZE };

type ListProps = { questions: PagedRows<QuestionSummary>; emptyMessage: ReactElement };

function QuestionList({ questions, emptyMessage }: ListProps): ReactElement {
  return (
    <QueryContent query={questions}>
      {(rows) => (
        <CardList
          onEndReached={questions.loadMore}
          sections={[
            rows.length === 0 && { key: "empty", header: emptyMessage },
            { key: "questions", rows: rows.map((row) => <QuestionItem key={row.id} question={row} />) },
          ]}
        />
      )}
    </QueryContent>
  );
}

function OpenQuestions({ onAsk }: { onAsk: () => void }): ReactElement {
  const emptyMessage = (
    <EmptyMessage
      illustration="question"
      title="No open questions"
      message="Keep what you still need to find out here, or on the task it holds up."
      action={{ label: "Ask a question", onPress: onAsk }}
    />
  );
  return <QuestionList questions={useOpenQuestions()} emptyMessage={emptyMessage} />;
}

function Archive(): ReactElement {
  const questions = useAnsweredQuestions();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const emptyMessage = (
    <EmptyMessage
      illustration="note"
      title="No answers yet"
      message="Answer a question and it’s kept here, for the next time you wonder."
    />
  );
  return (
    <KeyboardInset>
      {(questions.data?.length !== 0 || text !== "") && (
        <View style={styles.control}>
          <SearchField label="Search the Archive" value={text} onChangeText={setText} />
        </View>
      )}
      {query === "" ? (
        <QuestionList questions={questions} emptyMessage={emptyMessage} />
      ) : (
        <SearchResultList query={query} firstPageLimits={ARCHIVE_SEARCH_LIMITS} />
      )}
    </KeyboardInset>
  );
}

export function QuestionsScreen(): ReactElement {
  const { openCapture } = useCaptureLauncher();
  const [status, setStatus] = useState<Question["status"]>("open");

  function askQuestion(): void {
    setStatus("open");
    openCapture({ type: "question" });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Questions"
        actions={<IconButton label="New question" icon="add" onPress={askQuestion} />}
      />
      <View style={styles.control}>
        <SegmentedTabs tabs={TABS} value={status} onChange={setStatus} />
      </View>
      {status === "open" ? <OpenQuestions onAsk={askQuestion} /> : <Archive />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});

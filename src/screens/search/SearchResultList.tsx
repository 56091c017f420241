import { memo, type ReactElement } from "react";

import { SearchResultItem } from "./SearchResultItem";
import { Button } from "../../components/base/Button";
import { CardList, type CardSection } from "../../components/layout/CardList";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { useSearchResults } from "../../hooks/search/useSearchResults";
import type { SearchGroup, SearchGroupName, SearchLimits } from "../../types/search";

const GROUP_TITLES: Record<SearchGroupName, string> = {
  task: "Tasks",
  list: "Lists",
  event: "Events",
  question: "Questions",
  answer: "Answers",
  note: "Notes",
};

const NO_MATCHES_SECTION: CardSection = {
  key: "empty",
  header: (
    <EmptyMessage
      illustration="search"
      title="Nothing found"
      message="Try fewer words, or just part of one."
    />
  ),
};

function createSection(group: SearchGroup, onShowMore: () => void): CardSection {
  const { name, results, matchCount, isCountCapped } = group;
  const title = GROUP_TITLES[name];
  const rows = results.map((result) => <SearchResultItem key={result.item.id} result={result} />);
  const moreButton = (
    <Button key="more" variant="link" label={`More ${title.toLowerCase()}`} onPress={onShowMore} />
  );
  return {
    key: name,
    header: <SectionHeading title={title} trailing={`${matchCount}${isCountCapped ? "+" : ""}`} />,
    rows: isCountCapped || results.length < matchCount ? [...rows, moreButton] : rows,
  };
}

type Props = { query: string; firstPageLimits: SearchLimits };

/** Memoized, so that a keystroke is drawn without waiting for the rows. */
export const SearchResultList = memo(function SearchResultList(props: Props): ReactElement {
  const search = useSearchResults(props.query, props.firstPageLimits);
  return (
    <QueryContent query={search}>
      {(groups) => (
        <CardList
          sections={[
            groups.length === 0 && NO_MATCHES_SECTION,
            ...groups.map((group) => createSection(group, () => search.showMore(group.name))),
          ]}
        />
      )}
    </QueryContent>
  );
});

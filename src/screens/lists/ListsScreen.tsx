import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow, ProjectProgressCard } from "./ListItems";
import { ListsPage, type PageContent } from "./ListsPage";
import { Button } from "../../components/base/Button";
import type { CardSection } from "../../components/layout/CardList";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { ShortcutTile, TileGrid } from "../../components/rows/ShortcutTile";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { formatCount } from "../../domain/text/formatCount";
import { useOpenQuestionCount } from "../../hooks/questions/useOpenQuestionCount";
import { useStarredTaskCount } from "../../hooks/tasks/useStarredTasks";

const PROJECT_PREVIEW_COUNT = 2;

function ViewTiles(): ReactElement {
  const navigation = useNavigation();
  return (
    <TileGrid>
      <ShortcutTile
        icon="star-outline"
        color="gold"
        title="Starred"
        detail={formatCount(useStarredTaskCount(), "task")}
        onPress={() => navigation.navigate("Starred")}
      />
      <ShortcutTile
        icon="help-circle-outline"
        color="violet"
        title="Questions"
        detail={`${useOpenQuestionCount()} open`}
        onPress={() => navigation.navigate("Questions")}
      />
    </TileGrid>
  );
}

function ProjectsHeading(): ReactElement {
  const navigation = useNavigation();
  return (
    <SectionHeading
      title="Projects"
      trailing={
        <Button
          variant="link"
          label="See all"
          onPress={() => navigation.navigate("Tabs", { screen: "Projects" })}
        />
      }
    />
  );
}

function createSections({ lists, getActions, openNewListSheet }: PageContent): (CardSection | false)[] {
  const projects = lists.filter((list) => list.kind === "project").slice(0, PROJECT_PREVIEW_COUNT);
  const hasOnlyInbox = lists.length === 1;
  return [
    { key: "views", header: <ViewTiles /> },
    {
      key: "lists",
      rows: lists
        .filter((list) => list.kind === "list")
        .map((list) => <ListRow key={list.id} list={list} actions={getActions(list)} />),
    },
    ...projects.map((project, index) => ({
      key: project.id,
      header: (
        <>
          {index === 0 && <ProjectsHeading />}
          <ProjectProgressCard list={project} actions={getActions(project)} />
        </>
      ),
    })),
    hasOnlyInbox && {
      key: "empty",
      header: (
        <EmptyMessage
          illustration="list"
          title="A place for everything"
          message="Make a list for groceries, home or work. Say its name when you add something, and it goes there."
          action={{ label: "Create a list", onPress: openNewListSheet }}
        />
      ),
    },
  ];
}

export function ListsScreen(): ReactElement {
  return <ListsPage kind="list" createSections={createSections} />;
}

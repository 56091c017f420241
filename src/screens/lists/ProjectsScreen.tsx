import type { ReactElement } from "react";

import { ProjectProgressCard } from "./ListItems";
import { ListsPage, type PageContent } from "./ListsPage";
import type { CardSection } from "../../components/layout/CardList";
import { EmptyMessage } from "../../components/states/EmptyMessage";

function createSections({ lists, getActions, openNewListSheet }: PageContent): CardSection[] {
  const projects = lists.filter((list) => list.kind === "project");
  if (projects.length > 0) {
    return projects.map((project) => ({
      key: project.id,
      header: <ProjectProgressCard list={project} actions={getActions(project)} />,
    }));
  }
  const message = (
    <EmptyMessage
      illustration="project"
      title="No projects yet"
      message="A move, a trip, a party: a project shows how far along you are."
      action={{ label: "Start a project", onPress: openNewListSheet }}
    />
  );
  return [{ key: "empty", header: message }];
}

export function ProjectsScreen(): ReactElement {
  return <ListsPage kind="project" createSections={createSections} />;
}

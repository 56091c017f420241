import type { ReactElement } from "react";

import { CalendarChecklist } from "./CalendarChecklist";
import { CalendarProblemBanner } from "./CalendarProblemBanner";
import { Card } from "../../components/layout/Card";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Section } from "../../components/layout/Section";
import { InfoRow } from "../../components/rows/InfoRow";
import { PropertyRow, SwitchRow } from "../../components/rows/PropertyRow";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import {
  type CalendarStatus,
  useCalendarActions,
  useCalendarSupport,
  useGetCalendarStatusQuery,
} from "../../hooks/calendar/useCalendarSettings";

type Props = { status: CalendarStatus };

function OtherCalendars({ status: { otherCalendars, shownCalendarIds } }: Props): ReactElement {
  const { requestAccess, setShownCalendars } = useCalendarActions();
  if (otherCalendars === null) {
    return (
      <Card>
        <PropertyRow
          opensScreen
          icon="albums-outline"
          label="Choose calendars to show"
          onPress={requestAccess}
        />
      </Card>
    );
  }
  if (otherCalendars.length === 0) {
    return (
      <Card>
        <InfoRow
          icon="albums-outline"
          label="No other calendars"
          detail="Add an account in your calendar app, and its calendars appear here."
        />
      </Card>
    );
  }
  return (
    <CalendarChecklist
      calendars={otherCalendars}
      selectedIds={shownCalendarIds}
      getDetail={({ accountName }) => accountName}
      onChange={setShownCalendars}
    />
  );
}

function CalendarSettings({ status }: Props): ReactElement {
  const { isEnabling, setSyncEnabled, retrySync } = useCalendarActions();
  return (
    <ScreenScrollView>
      {status.problem !== null && <CalendarProblemBanner problem={status.problem} onRetry={retrySync} />}
      <Section
        title="Your Offhand events"
        footnote="Add, move or delete an event in either place, and the other follows. Turning sync off leaves both as they are."
      >
        <Card>
          <SwitchRow
            icon="sync-outline"
            label="Sync with Calendar"
            detail={isEnabling ? "Syncing…" : "In a calendar named Offhand"}
            isOn={status.isSyncEnabled || isEnabling}
            disabled={isEnabling}
            onChange={setSyncEnabled}
          />
        </Card>
      </Section>
      <Section
        title="Your other calendars"
        footnote="The ones you tick show in Events and the week planner. Offhand never changes them."
      >
        <OtherCalendars status={status} />
      </Section>
    </ScreenScrollView>
  );
}

export function CalendarSettingsScreen(): ReactElement {
  const query = useGetCalendarStatusQuery();
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
      {useCalendarSupport().hasCalendars ? (
        <QueryContent query={query}>{(status) => <CalendarSettings status={status} />}</QueryContent>
      ) : (
        <ScreenScrollView>
          <EmptyMessage
            illustration="event"
            title="Sync from your phone"
            message="A browser can’t reach your calendars. Turn on sync in Offhand on your phone or tablet."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

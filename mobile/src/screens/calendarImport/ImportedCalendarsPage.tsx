import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import { byName } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useIsLoading, useRecords } from '../../state/records';
import { AddressHelp } from './AddressHelp';
import { FeedCard } from './FeedCard';

const ADD = { label: 'Add calendar', onPress: () => go('AddCalendar') };

export function ImportedCalendarsPage(): ReactNode {
  const feeds = useRecords(calendarFeeds)
    .filter(({ kind }) => kind !== 'device')
    .sort(byName);
  const isLoading = useIsLoading(calendarFeeds);
  return (
    <Page title="Google Calendar" subtitle="Refreshed every hour" add={feeds.length > 0 && ADD}>
      {feeds.map((feed) => (
        <FeedCard key={feed.id} feed={feed} />
      ))}
      {feeds.length === 0 && !isLoading && (
        <EmptyView
          icon="logo-google"
          hue="calendar"
          title="No calendars yet"
          hint="Paste one address, and its events appear here."
          action={ADD}
        />
      )}
      <Rows>
        <AddressHelp />
        <Row
          icon="document-outline"
          title="Import a file instead"
          onPress={() => go('AddCalendar', { from: 'file' })}
        />
      </Rows>
    </Page>
  );
}

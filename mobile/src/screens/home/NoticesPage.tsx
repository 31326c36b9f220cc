import { newestFirst, noticeActions, notices, type Notice } from '@porchlight/domain/alerts/notice';
import { capitalised } from '@porchlight/domain/core/text';
import { households } from '@porchlight/domain/households/household';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Button, RoundButton } from '../../components/Button';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useFollowLink } from '../../notifications/useFollowLink';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useRecordsIn } from '../../state/spaceRecords';
import { KindMark } from './KindMark';

function NoticeRow({ notice: { kind, title, body, link, createdAt } }: { notice: Notice }): ReactNode {
  const follow = useFollowLink();
  const when = capitalised(useDates().ago(createdAt));
  const { household } = useHousehold();
  const [home] = useRecordsIn(link?.householdId ?? household.id, households) ?? [];
  const detail = (
    <>
      <Text type="small" tone="soft" lines={3}>
        {body}
      </Text>
      <Text type="fine" tone="faint" lines={1}>
        {home && home.id !== household.id ? `${when} · ${home.name}` : when}
      </Text>
    </>
  );
  return (
    <Row
      leading={<KindMark kind={kind} size={40} />}
      title={title}
      detail={detail}
      onPress={link ? () => follow(link) : undefined}
    />
  );
}

/** Marks notices read as they are seen, and returns the ids of those that were new on this visit. */
function useReading(all: readonly Notice[]): string[] {
  const act = useAct();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = all.filter(({ id, read }) => !read && !newIds.includes(id));
  if (isFocused && arrivals.length > 0) setNewIds([...newIds, ...arrivals.map(({ id }) => id)]);
  useEffect(() => {
    if (newIds.length > 0) void act(noticeActions.read, { ids: newIds });
  }, [act, newIds]);
  return newIds;
}

export function NoticesPage(): ReactNode {
  const act = useAct();
  const all = useRecords(notices);
  const isLoading = useIsLoading(notices);
  const newIds = useReading(all);
  const groups = useMemo(() => {
    const sorted = newestFirst(all);
    const fresh = sorted.filter(({ id }) => newIds.includes(id));
    const earlier = sorted.filter((notice) => !fresh.includes(notice));
    return [
      { key: 'new', heading: <Heading title="New" />, items: fresh },
      { key: 'earlier', heading: fresh.length > 0 && <Heading title="Earlier" />, items: earlier },
    ];
  }, [all, newIds]);

  async function clear(): Promise<void> {
    if (await confirmFirst('Clear your notices?', 'Only this list is emptied. Your tasks and parcels stay.', 'Clear'))
      await act(noticeActions.clear, { ids: all.map(({ id }) => id) });
  }

  return (
    <Page
      title="Notices"
      actions={
        <RoundButton icon="settings-outline" label="Notification settings" onPress={() => go('AlertSettings')} />
      }
      isFixed
    >
      <GroupedList
        groups={groups}
        renderItem={(notice) => <NoticeRow notice={notice} />}
        footer={all.length > 0 && <Button kind="plain" label="Clear all" onPress={clear} />}
        empty={
          isLoading ? (
            <Skeleton />
          ) : (
            <EmptyView
              icon="notifications"
              hue="porch"
              title="You’re up to date"
              hint="News of your tasks, parcels and refills will wait here."
            />
          )
        }
      />
    </Page>
  );
}

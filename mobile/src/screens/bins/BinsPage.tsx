import { binTypes } from '@porchlight/domain/bins/binType';
import type { BinDay } from '@porchlight/domain/bins/pickups';
import { useState, type ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { GroupedList } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { BinDayRow } from './BinDayRow';
import { MoveBinsSheet } from './MoveBinsSheet';
import { NextBinsCard } from './NextBinsCard';
import { ADD_BIN, NoBins } from './NoBins';
import { useBinOutlook } from './useBinOutlook';

export function BinsPage(): ReactNode {
  const hasBins = useRecords(binTypes).length > 0;
  const isAdmin = useHousehold().me.role === 'admin';
  const { next, others } = useBinOutlook();
  const [changing, setChanging] = useState<BinDay>();
  const changerOf = (binDay: BinDay): (() => void) | undefined => (isAdmin ? () => setChanging(binDay) : undefined);
  const header = (
    <>
      {next && <NextBinsCard binDay={next} onChange={changerOf(next)} />}
      <Heading title="Coming up">
        <LinkButton label={isAdmin ? 'Edit bins' : 'All bins'} onPress={() => go('BinList')} />
      </Heading>
    </>
  );
  return (
    <Page
      title="Bins"
      subtitle={<Facts facts={['Reminder the evening before']} />}
      add={hasBins && isAdmin && ADD_BIN}
      isFixed
    >
      <GroupedList
        header={hasBins && header}
        groups={[{ key: 'coming', items: others }]}
        renderItem={(binDay) => <BinDayRow binDay={binDay} onPress={changerOf(binDay)} />}
        empty={!hasBins && <NoBins />}
      />
      {changing && <MoveBinsSheet binDay={changing} onClose={() => setChanging(undefined)} />}
    </Page>
  );
}

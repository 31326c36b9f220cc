import { binTypes, type BinType } from '@porchlight/domain/bins/binType';
import { byName } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { BinMark } from './BinMark';
import { intervalInWords } from './binWords';
import { ADD_BIN, NoBins } from './NoBins';

function BinRow({ bin }: { bin: BinType }): ReactNode {
  const dates = useDates();
  const { me, person } = useHousehold();
  const rota = bin.rotation
    .flatMap((id) => person(id)?.displayName ?? [])
    .map(briefly)
    .join(', ');
  const rhythm = `${intervalInWords(bin.intervalWeeks)} on ${dates.weekday(bin.startDate)}`;
  return (
    <Row
      leading={<BinMark colour={bin.colour} />}
      title={bin.name}
      detail={
        <>
          <Facts facts={[rhythm, { icon: 'notifications-outline', text: dates.clock(bin.remindAt) }]} lines={3} />
          <Facts facts={[{ icon: 'people-outline', text: rota || 'No rota' }]} />
        </>
      }
      onPress={me.role === 'admin' ? () => go('Bin', { id: bin.id }) : undefined}
    />
  );
}

export function BinListPage(): ReactNode {
  const bins = [...useRecords(binTypes)].sort(byName);
  const isAdmin = useHousehold().me.role === 'admin';
  return (
    <Page title="Your bins" add={bins.length > 0 && isAdmin && ADD_BIN}>
      {bins.length === 0 ? (
        <NoBins />
      ) : (
        <>
          <Rows>
            {bins.map((bin) => (
              <BinRow key={bin.id} bin={bin} />
            ))}
          </Rows>
          {!isAdmin && (
            <Callout kind="quiet" icon="lock-closed-outline" text="Only an administrator can change the bins." />
          )}
        </>
      )}
    </Page>
  );
}

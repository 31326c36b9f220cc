import { fold, searchFor } from '@porchlight/domain/core/text';
import { carrierName } from '@porchlight/domain/parcels/carriers';
import { byUrgency, isExpected } from '@porchlight/domain/parcels/listing';
import { parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import { STAGE_NAMES, stageOf } from '@porchlight/domain/parcels/stages';
import { useMemo, type ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { EmptyView, NoMatches, Skeleton } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { GroupedList } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useIsLoading, useRecords } from '../../state/records';
import { useQuery } from '../../state/useQuery';
import { useLook } from '../../theme/look';
import { STAGE_MARKS } from './stageMarks';
import { useParcelSummary } from './useParcelSummary';
import { useTracking } from './useTracking';

/** Fewer than this are all in view. */
const SEARCH_FROM = 8;

function ParcelRow({ parcel }: { parcel: Parcel }): ReactNode {
  const dates = useDates();
  const stage = stageOf(parcel);
  const hue = useLook().hues[STAGE_MARKS[stage].hue];
  const lastMovedAt = (isExpected(parcel) && parcel.events.at(-1)?.at) || parcel.statusAt;
  return (
    <Row
      leading={<IconTile name={STAGE_MARKS[stage].icon} hue={hue} size={44} />}
      title={parcel.label}
      detail={
        <>
          <Text type="label" colour={hue.strong}>
            {STAGE_NAMES[stage]}
          </Text>
          <Text type="small" tone="soft" lines={2}>
            {carrierName(parcel.carrier)} · {dates.dayAndTime(lastMovedAt)}
          </Text>
        </>
      }
      onPress={() => go('Parcel', { id: parcel.id })}
    />
  );
}

export function ParcelsPage(): ReactNode {
  const all = useRecords(parcels);
  const isLoading = useIsLoading(parcels);
  const summary = useParcelSummary();
  const tracking = useTracking();
  const [query, queryField] = useQuery();
  const groups = useMemo(() => {
    const matches = searchFor(query);
    const shown = all
      .filter(
        ({ label, carrier, trackingNo }) =>
          query === '' || matches(fold(`${label} ${carrierName(carrier)} ${trackingNo}`)),
      )
      .sort(byUrgency);
    return [
      { key: 'expected', heading: <Heading title="Expected" />, items: shown.filter(isExpected) },
      { key: 'arrived', heading: <Heading title="Arrived" />, items: shown.filter((parcel) => !isExpected(parcel)) },
    ];
  }, [all, query]);

  const hasParcels = all.length > 0;
  const add = { label: 'Add parcel', onPress: () => go('NewParcel') };
  const nothingYet = (
    <EmptyView
      icon="cube"
      hue="parcels"
      title="No parcels yet"
      hint="Add one, so everyone knows to expect it."
      action={add}
    />
  );
  const hasSearch = all.length >= SEARCH_FROM || query !== '';
  return (
    <Page title="Parcels" subtitle={hasParcels && summary} add={hasParcels && add} isFixed>
      <GroupedList
        header={
          (tracking === 'byHand' || hasSearch) && (
            <>
              {tracking === 'byHand' && (
                <Callout
                  kind="quiet"
                  icon="hand-left-outline"
                  lead="Updates are by hand."
                  text="This server doesn’t check with carriers."
                />
              )}
              {hasSearch && <SearchField label="Search parcels" {...queryField} />}
            </>
          )
        }
        groups={groups}
        renderItem={(parcel) => <ParcelRow parcel={parcel} />}
        empty={isLoading ? <Skeleton /> : hasParcels ? <NoMatches /> : nothingYet}
      />
    </Page>
  );
}

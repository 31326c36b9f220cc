import { isoInstant, timeOf } from '@porchlight/domain/time/moments';
import { zoneNamed } from '@porchlight/domain/time/zones';
import { useMemo, type ReactNode } from 'react';
import { NoMatches } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { GroupedList, type Group } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { ChoiceRow } from '../../components/Row';
import { useDates } from '../../state/dates';
import type { FieldBinding } from '../../state/useForm';
import { useQuery } from '../../state/useQuery';
import { placeOfZone, placesMatching, type ZonePlace } from './zonePlaces';

function groupsFor(query: string, chosen: ZonePlace, here: ZonePlace): Group<ZonePlace>[] {
  if (query !== '') return [{ key: 'found', items: placesMatching(query) }];
  const elsewhere = placesMatching('').filter((place) => place !== chosen && place !== here);
  return [
    { key: 'chosen', items: [chosen] },
    { key: 'here', heading: <Heading title="This device" />, items: here.id === chosen.id ? [] : [here] },
    { key: 'elsewhere', heading: <Heading title="Everywhere else" />, items: elsewhere },
  ];
}

export function ZoneList({ value, onChange }: FieldBinding<string>): ReactNode {
  const dates = useDates();
  const [query, search] = useQuery();
  const here = dates.region.timeZone;
  const groups = useMemo(() => groupsFor(query, placeOfZone(value), placeOfZone(here)), [query, value, here]);
  return (
    <GroupedList
      header={<SearchField label="Search by city or country" placeholder="City or country" {...search} />}
      groups={groups}
      renderItem={({ id, name, aliases }) => (
        <ChoiceRow
          title={name}
          value={dates.clock(timeOf(isoInstant(dates.now), zoneNamed(id)) ?? '')}
          isChosen={aliases.includes(value)}
          onPress={() => onChange(id)}
        />
      )}
      empty={<NoMatches hint="Try your country, or the nearest large city." />}
    />
  );
}

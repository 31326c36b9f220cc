import { countriesMatching, findPlace, type HolidayCountry } from '@porchlight/domain/calendar/holidays';
import { householdActions } from '@porchlight/domain/households/actions';
import { useMemo, useState, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { EmptyView, NoMatches, Skeleton } from '../../components/EmptyView';
import { SearchField } from '../../components/Field';
import { GroupedList } from '../../components/GroupedList';
import { Page } from '../../components/Page';
import { ChoiceRow, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useQuery } from '../../state/useQuery';
import { useHolidayCountries } from './useHolidays';

function PlaceList({ countries }: { countries: HolidayCountry[] }): ReactNode {
  const act = useAct();
  const { id, holidayCountry, holidayRegion } = useHousehold().household;
  const [query, search] = useQuery();
  const [opened, setOpened] = useState<HolidayCountry>();
  const current = findPlace(countries, holidayCountry, holidayRegion);
  const groups = useMemo(() => {
    const found = countriesMatching(countries, query).map((country) => ({ ...country, id: country.code }));
    return [
      { key: 'chosen', items: found.filter(({ code }) => code === holidayCountry) },
      { key: 'others', items: found.filter(({ code }) => code !== holidayCountry) },
    ];
  }, [countries, query, holidayCountry]);

  async function choose(country: string | null, region: string | null = null): Promise<void> {
    // In two steps, since a new country drops an unchanged region, and two countries' regions can share a code.
    const isSaved =
      (await act(householdActions.edit, id, { holidayCountry: country })) &&
      (await act(householdActions.edit, id, { holidayRegion: region }));
    setOpened(undefined);
    if (isSaved) go('CalendarSettings');
  }

  function rowFor(country: HolidayCountry): ReactNode {
    const { code, name, regions } = country;
    const isChosen = code === holidayCountry;
    const onPress = (): unknown => (regions.length > 0 ? setOpened(country) : choose(code));
    if (regions.length > 0 && !isChosen) return <Row title={name} onPress={onPress} />;
    return <ChoiceRow title={name} detail={isChosen && current?.region?.name} isChosen={isChosen} onPress={onPress} />;
  }

  const header = (
    <>
      <SearchField label="Search countries" {...search} />
      {query === '' && (
        <Rows>
          <ChoiceRow title="No holidays" isChosen={holidayCountry === null} onPress={() => choose(null)} />
        </Rows>
      )}
    </>
  );
  return (
    <>
      <GroupedList groups={groups} renderItem={(country) => rowFor(country)} header={header} empty={<NoMatches />} />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <Text tone="soft">Some holidays depend on where you live.</Text>
          <Rows>
            {[{ code: null, name: 'National holidays only' }, ...opened.regions].map(({ code, name }) => (
              <ChoiceRow
                key={code ?? ''}
                title={name}
                isChosen={opened.code === current?.country.code && code === (current.region?.code ?? null)}
                onPress={() => choose(opened.code, code)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}

export function HolidayPlacePage(): ReactNode {
  const isAdmin = useHousehold().me.role === 'admin';
  const { reply, hasFailed, retry } = useHolidayCountries();

  function content(): ReactNode {
    if (!isAdmin)
      return <EmptyView icon="lock-closed" title="Not available" hint="An administrator chooses the country." />;
    if (reply) return <PlaceList countries={reply.countries} />;
    if (!hasFailed) return <Skeleton />;
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="The countries aren’t here yet"
        hint="The list needs a connection the first time."
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    );
  }

  return (
    <Page title="Public holidays" subtitle="For the whole household" width="form" isFixed={isAdmin && Boolean(reply)}>
      {content()}
    </Page>
  );
}

import { findPlace, type HolidayCountry } from '@porchlight/domain/calendar/holidays';
import type { Household } from '@porchlight/domain/households/household';
import type { ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { Facts, type Fact } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { useHolidayCountries } from './useHolidays';

const CREDIT = 'Holiday dates are from the date-holidays project and Wikipedia, under CC BY-SA 3.0.';

function placeInWords({ holidayCountry, holidayRegion }: Household, countries?: HolidayCountry[]): Fact {
  if (holidayCountry === null) return 'No country chosen';
  if (!countries) return 'Shown on the calendar';
  const place = findPlace(countries, holidayCountry, holidayRegion);
  if (!place) return { text: 'We have none for the place that is set', tone: 'warning' };
  return place.region ? `${place.region.name}, ${place.country.name}` : place.country.name;
}

export function HolidaySetting(): ReactNode {
  const { household, me } = useHousehold();
  const place = placeInWords(household, useHolidayCountries().reply?.countries);
  const isAdmin = me.role === 'admin';
  return (
    <Labelled hint={CREDIT}>
      <Rows>
        <Row
          leading={<IconTile name="flag" hue={useLook().hues.calendar} />}
          title="Public holidays"
          detail={<Facts lines={3} facts={[place, !isAdmin && 'an administrator can change this']} />}
          onPress={isAdmin ? () => go('HolidayPlace') : undefined}
        />
      </Rows>
    </Labelled>
  );
}

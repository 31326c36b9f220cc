import { byName, fold, searchFor } from '@porchlight/domain/core/text';
import { IANA_ALIAS_MAP } from 'windows-iana';
import { cityOf } from './zoneWords';

export interface ZonePlace {
  /** The zone's IANA name. */
  id: string;
  /** "Kolkata, India" */
  name: string;
  aliases: readonly string[];
  words: string;
}

const OF_A_PLACE = /^(?!Etc\/)\w+\/|^UTC$/;

/** From CLDR, since a phone's `Intl` can't list zones. Of a zone's names, the one that matches its city is stored. */
const PLACES: ZonePlace[] = IANA_ALIAS_MAP.flatMap(({ description: name, alias }) => {
  const aliases: readonly string[] = alias;
  const usable = aliases.filter((each) => OF_A_PLACE.test(each));
  const id = usable.find((each) => name.startsWith(cityOf(each))) ?? usable[0];
  return id ? { id, name, aliases, words: fold([name, ...usable, ...usable.map(cityOf)].join(' ')) } : [];
}).sort(byName);

export function placeOfZone(timeZone: string): ZonePlace {
  const known = PLACES.find(({ aliases }) => aliases.includes(timeZone));
  return known ?? { id: timeZone, name: cityOf(timeZone), aliases: [timeZone], words: '' };
}

export function placesMatching(query: string): ZonePlace[] {
  const matches = searchFor(query);
  return PLACES.filter(({ words }) => matches(words));
}

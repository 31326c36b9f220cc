import { withoutSpaces } from '../core/spacing';
import { byName, fold, searchFor } from '../core/text';
import { CARRIERS, type Carrier } from './carrierList';

export const OTHER_CARRIER = 'other';

export function carrierWithId(id: string): Carrier | undefined {
  return CARRIERS.find((carrier) => carrier.id === id);
}

const bare = (name: string): string => fold(name).replace(/[\s_-]/g, '');

/** "Royal Mail" and `royal-mail` are both `royal_mail`. A carrier that isn't listed keeps the name that it was given. */
export function carrierIdFor(given: string): string {
  return [...CARRIERS.map(({ id }) => id), OTHER_CARRIER].find((id) => bare(id) === bare(given)) ?? given;
}

export function carrierName(id: string): string {
  return id === OTHER_CARRIER ? 'Other carrier' : (carrierWithId(id)?.name ?? id);
}

export function searchCarriers(query: string): Carrier[] {
  const matches = searchFor(query);
  return CARRIERS.filter(({ name, place, keywords = '' }) =>
    matches(fold(`${name} ${bare(name)} ${place} ${keywords}`)),
  ).sort(byName);
}

function issuerOf(number: string): Carrier | undefined {
  return CARRIERS.find(({ numbers }) => numbers?.some((pattern) => pattern.test(number)));
}

/** A label such as "Tracking no:", and the punctuation of the sentence that a number was copied from. */
const SURROUNDINGS = /^(?:[A-Z.]*[:#](?!\/))?[#(["'“‘]*|[)\]"'”’.,;!]{1,3}$/g;

/** The number as its carrier writes it. Dashes go only where the format is known, since some carriers have them. */
export function plainTrackingNo(pasted: string): string {
  const number = withoutSpaces(pasted).toUpperCase().replace(SURROUNDINGS, '');
  const undashed = number.replaceAll('-', '');
  return issuerOf(undashed) ? undashed : number;
}

export function suggestCarrier(trackingNo: string): string | undefined {
  return issuerOf(plainTrackingNo(trackingNo))?.id;
}

export function trackingPage({ carrier, trackingNo }: { carrier: string; trackingNo: string }): string | undefined {
  return carrierWithId(carrier)?.page.replace('{}', encodeURIComponent(trackingNo));
}

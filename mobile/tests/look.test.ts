import { DEFAULT_PREFS } from '@porchlight/domain/account/profile';
import { Dates } from '../src/state/dates';
import { contrast, readableOn } from '../src/theme/colourMaths';
import { ACCENTS, GROUNDS, HUES } from '../src/theme/palette';

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const { page, card, inset, ink, soft, faint, onAccent } = GROUNDS[scheme];
  const tooFaint = (pairs: string[][]) => pairs.filter(([text, ground]) => contrast(text, ground) < 4.5);

  it('keeps all text at a contrast of 4.5', () => {
    const accents = ACCENTS.map((accent) => (scheme === 'dark' ? accent.dark : accent.value));
    expect(
      tooFaint([ink, soft, faint, ...accents].flatMap((text) => [page, card, inset].map((ground) => [text, ground]))),
    ).toEqual([]);
    expect(tooFaint(accents.map((accent) => [onAccent, accent]))).toEqual([]);
    expect(tooFaint(Object.values(HUES).map((hue) => [hue[scheme].strong, hue[scheme].tint]))).toEqual([]);
  });

  it('makes any stored colour readable', () => {
    expect(
      tooFaint(['#FFFF00', '#000080', DEFAULT_PREFS.accent].map((colour) => [readableOn(card, colour, ink), card])),
    ).toEqual([]);
  });
});

describe('dates in words', () => {
  const now = Date.parse('2027-01-07T03:00Z');
  const london = new Dates(now, { timeZone: 'Europe/London', uses24Hours: true, isMonthFirst: false, firstWeekday: 0 });
  const denver = new Dates(now, {
    timeZone: 'America/Denver',
    uses24Hours: false,
    isMonthFirst: true,
    firstWeekday: 6,
  });
  const said = (dates: Dates) => [
    dates.dayAndTime('2027-01-07T19:05:00.000Z'),
    dates.day('2027-01-15'),
    dates.day('2028-01-15'),
    dates.startOfWeek('2027-01-07'),
  ];

  it('follow a British device', () =>
    expect(said(london)).toEqual(['Today 19:05', 'Fri 15 Jan', 'Sat 15 Jan 2028', '2027-01-04']));

  it('follow an American device', () =>
    expect(said(denver)).toEqual(['Tomorrow 12:05\u00a0pm', 'Fri Jan 15', 'Sat Jan 15 2028', '2027-01-03']));
});

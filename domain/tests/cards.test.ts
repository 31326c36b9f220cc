import fc from 'fast-check';
import { cardActions } from '../src/cards/actions';
import { loyaltyCards } from '../src/cards/card';
import { lengthenUpcE, shortenUpcA } from '../src/cards/checkDigits';
import { problemWithCode, scannedCode, suggestFormat } from '../src/cards/codes';
import { cardsForStore } from '../src/cards/stores';
import { testHousehold } from './support/household';

const add = (card: object) => testHousehold().run(cardActions.create, { store: 'Shop', ...card });

it.each([
  ['ean13', ' 5 012345\u00a0678900\n', '5012345678900'],
  ['ean13', '５０１２３４５６７８９００', '5012345678900'],
  ['ean13', '5 012345 678900 >', '5012345678900'],
  ['ean13', '036000291452', '0036000291452'],
  ['upc_a', '0-36000-29145-2', '036000291452'],
  ['itf14', '00 12 34', '001234'],
  ['code128', '\u202a0063 3174 9\u202c', '006331749'],
  ['code128', ' Club 12 ', 'Club 12'],
  ['code39', '*ff-2088*', 'FF-2088'],
  ['codabar', '2011 8004', 'A20118004A'],
  ['codabar', 'b2011d', 'B2011D'],
  ['qr', 'https://club.example/a b\n', 'https://club.example/a b'],
])('stores the %s typed as %j as %j', async (format, code, stored) => {
  expect(await add({ format, code })).toMatchObject({ format, code: stored });
});

it.each([
  ['ean13', '5012345678901', /check digit/],
  ['ean13', '501234567891', /13 digits, and this has 12/],
  ['ean13', '50123456789OO', /can’t hold “O”/],
  ['ean8', '96385075', /check digit/],
  ['upc_a', '036000291453', /check digit/],
  ['upc_e', '04252615', /check digit/],
  ['upc_e', '24252614', /starts with 0 or 1/],
  ['itf14', '12345', /even number/],
  ['itf14', '12', /too short/],
  ['code39', 'AB#1', /can’t hold “#”/],
  ['code93', 'AB@1', /can’t hold “@”/],
  ['code128', 'Zoë', /can’t hold “ë”/],
  ['code128', 'x'.repeat(49), /up to 48/],
  ['codabar', 'A1234', /at each end/],
  ['codabar', 'A12B34A', /none between/],
  ['qr', ' ', /Enter the card’s number/],
  ['qr', '€'.repeat(300), /too long/],
])('refuses the %s %j, and says why', async (format, code, reason) => {
  await expect(add({ format, code })).rejects.toMatchObject({
    status: 400,
    details: { code: expect.stringMatching(reason) },
  });
});

it('catches every slip of one digit in an EAN-13', () => {
  const right = '5012345678900';
  const variants = [...right].flatMap((_, at) =>
    [...'0123456789'].map((digit) => right.slice(0, at) + digit + right.slice(at + 1)),
  );
  expect(new Set(variants.filter((code) => !problemWithCode({ format: 'ean13', code })))).toEqual(new Set([right]));
});

it('shortens any lengthened UPC-E to one with the same number', () => {
  const long = fc.stringMatching(/^[01]\d{7}$/).map(lengthenUpcE);
  fc.assert(
    fc.property(long, (upcA) => upcA.length === 12 && lengthenUpcE(shortenUpcA(upcA)!) === upcA),
    { seed: 8 },
  );
});

it.each([
  ['5 012345 678900', 'ean13'],
  ['5012345678901', 'ean13'],
  ['036000291452', 'upc_a'],
  ['96385074', 'ean8'],
  ['04252614', 'upc_e'],
  ['a20118004b', 'codabar'],
  ['6331 0472 9958 1164', 'code128'],
  ['https://club.example/7', 'qr'],
  ['5-012345-678900', 'ean13'],
  ['5 012345 678900 >', 'ean13'],
  ['< 9638 5074 >', 'ean8'],
  ['*FF2088*', 'code39'],
])('suggests that %s is a %s', (typed, format) => expect(suggestFormat(typed)).toBe(format));

it.each([
  ['iOS’s EAN-13 without its zero', { type: 'ean13', data: '036000291452' }, '0036000291452'],
  ['a browser’s 13-digit UPC-A', { type: 'upc_a', data: '0036000291452' }, '036000291452'],
  ['a browser’s 13-digit UPC-E', { type: 'upc_e', data: '0042100005264' }, '04252614'],
  ['a Codabar without its letters', { type: 'codabar', data: '0123456' }, 'A0123456A'],
  ['Android’s reworded QR code', { type: 'qr', data: '0123', raw: 'tel:0123' }, 'tel:0123'],
])('mends %s', (_name, result, code) => expect(scannedCode(result)).toEqual({ format: result.type, code }));

it('keeps a scanned code to the letter, through later edits too', async () => {
  const { run } = testHousehold();
  const { id } = await run(cardActions.create, { store: 'Gym', format: 'qr', code: ' 12 34\n', exact: true });
  expect(await run(cardActions.edit, id, { store: 'Pool' })).toMatchObject({ code: ' 12 34\n' });
});

it('checks the code again when only its format is changed', async () => {
  const { run } = testHousehold();
  const { id } = await run(cardActions.create, { store: 'Gym', code: 'AB-12' });
  await expect(run(cardActions.edit, id, { format: 'ean8' })).rejects.toMatchObject({ status: 400 });
});

it('finds a store’s cards whatever the case, spacing or apostrophe, and gives each its own colour', async () => {
  const { run, all } = testHousehold();
  for (const store of ['Bell’s Café', 'BELLS  cafe', 'Bell']) await run(cardActions.create, { store, code: '1' });
  expect(cardsForStore(all(loyaltyCards), " bell'scafe").map(({ store }) => store)).toEqual([
    'Bell’s Café',
    'BELLS  cafe',
  ]);
  expect(new Set(all(loyaltyCards).map(({ colour }) => colour)).size).toBe(3);
});

it.each([
  ['Greens', ['Greens Club']],
  ['Bells Extra', ['Bell’s']],
  ['bells', ['Bell’s']],
  ['Green', []],
])('offers for the store %s the cards %j', (store, names) => {
  const cards = ['Greens Club', 'Bell’s', 'Bell’s Café'].map((name) => ({ store: name }));
  expect(cardsForStore(cards as any, store).map((card) => card.store)).toEqual(names);
});

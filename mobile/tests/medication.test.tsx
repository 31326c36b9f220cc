import { act, screen, waitFor } from '@testing-library/react-native';
import { open, press, sample, standInDevice, startPhone } from './support/phone';
import { standInNotifier } from './support/standInNotifier';
import { standInPrinter } from './support/standInPrinter';

it('exports every log, and says so when the PDF can’t be made', async () => {
  const standIn = standInPrinter();
  jest.spyOn(standIn, 'exportPdf').mockRejectedValueOnce(new Error('No space left'));
  await startPhone({ printer: standIn });
  await open('MedicationReport');
  await press('Share PDF');
  expect(await screen.findByText(/PDF couldn’t be made/)).toBeTruthy();
  await press('Share PDF');
  expect(standIn.exported[0]!.html.match(/>(Taken|Skipped|Missed)<\/span>/g)).toHaveLength(sample['dose-logs'].length);
  expect(standIn.exported[0]!.html).toContain('89% of 18 scheduled doses taken.');
});

it('logs the answer on a reminder that it booked, and changes nothing for a second one', async () => {
  const notifier = standInNotifier();
  const { device, queued } = await startPhone({ notifier });
  await act(async () => device.clock.advance(5000));
  await waitFor(() => expect(notifier.bookings.size).toBeGreaterThan(0));
  const { key, link } = [...notifier.bookings.values()].find(({ at }) => at === Date.parse('2027-01-07T12:30Z'))!;
  const answer = (answer: string) =>
    act(async () => notifier.tap({ key, link: { ...link, params: { ...link.params, answer } } }));
  await answer('taken');
  expect(await screen.findByText('Logged as taken')).toBeTruthy();
  await answer('skipped');
  expect(await screen.findByText('Already logged as taken')).toBeTruthy();
  expect(queued()).toMatchObject([{ action: 'log', input: { action: 'taken', unlessAnswered: true } }]);
});

it('moves the medications that have times when the phone changes zone and the person agrees', async () => {
  let region = standInDevice().region();
  const { device, queued } = await startPhone({ region: () => region });
  region = { ...region, timeZone: 'America/New_York' };
  await act(async () => device.clock.advance(60_000));
  await press('Use New York time');
  expect(queued()).toMatchObject(Array(2).fill({ action: 'edit', input: { timeZone: 'America/New_York' } }));
});

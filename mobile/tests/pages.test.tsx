import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECTIONS } from '../src/navigation/sections';
import { open, press, sample, startPhone } from './support/phone';

/** Tries a record of each kind, since for any other kind's id the page says that it has gone. */
async function openOnARecord(name: string) {
  for (const [{ id }] of Object.values<any>(sample)) {
    await open(name, { id });
    if (!screen.queryByText(/no longer here/)) return;
  }
}

let complaints: jest.SpyInstance;
beforeEach(() => void (complaints = jest.spyOn(console, 'error').mockClear()));
afterEach(() => expect(complaints).not.toHaveBeenCalled());

it.each(SECTIONS)('renders every page of $title', async ({ pages }) => {
  await startPhone();
  for (const { name, path } of pages) {
    await (path.includes(':id') ? openOnARecord(name) : open(name));
    expect((await screen.findAllByRole('heading')).length).toBeGreaterThan(0);
    expect([name, screen.queryByText(/hit a snag|no longer here|Not available/)]).toEqual([name, null]);
  }
});

it('queues a ticked task and a typed shopping item', async () => {
  const { queued } = await startPhone();
  await press('Walk Pepper', 'checkbox');
  await press('Shopping', 'tab');
  fireEvent.changeText(screen.getByLabelText('Add an item'), '500 g flour');
  await act(async () => fireEvent(screen.getByLabelText('Add an item'), 'submitEditing'));
  await press('Favourites');
  await press('Add Milk');
  expect(queued()).toMatchObject([
    { action: 'complete' },
    { input: { name: 'Flour', qty: '500 g' } },
    { input: { name: 'Milk' } },
  ]);
});

it('shows the month and the week', async () => {
  await startPhone();
  await press('Calendar', 'tab');
  await press(/^Saturday 9 January, 1 event/);
  expect(screen.getByText('Saturday 9')).toBeTruthy();
  await press('Week', 'radio');
  expect(screen.getByText('4–10 January')).toBeTruthy();
});

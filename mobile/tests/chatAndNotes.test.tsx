import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { open, press, sample, startPhone } from './support/phone';

it('replies from a long press, leaves Enter for new lines, and opens links outside the app', async () => {
  const { queued } = await startPhone();
  await open('Chat');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByRole('link'), { preventDefault: () => undefined });
  expect(openURL).toHaveBeenCalledWith('https://example.com/boiler-visit');

  const { id, text } = sample.messages.find((message) => message.text.startsWith('Anywhere'));
  fireEvent(screen.getByText(text), 'longPress');
  await press('Reply');
  expect(screen.getByLabelText('Message').props.submitBehavior).toBe('newline');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Agreed');
  await press('Send');
  expect(queued()).toMatchObject([{ action: 'move' }, { input: { text: 'Agreed', replyToId: id } }]);
});

it('locks a checklist, adds an item with Enter, and saves and unlocks on Done', async () => {
  const { queued } = await startPhone();
  const { id, items } = sample.notes.find(({ title }) => title === 'Camping kit');
  await open('Note', { id });
  await act(async () => fireEvent(screen.getByLabelText('Item 1'), 'submitEditing'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Item 2'), 'Mallet'));
  await press('Done');
  expect(queued()).toMatchObject([
    { action: 'lock' },
    { action: 'put-item', input: { text: 'Mallet', afterId: items[0].id } },
    { action: 'unlock' },
  ]);
});

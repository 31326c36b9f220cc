import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { open, press, startPhone } from './support/phone';

it('focuses a sheet’s first field only once its window can raise the keyboard', async () => {
  await startPhone();
  await open('Households');
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await press(/Join a household/);
  expect(screen.getByLabelText('Invite code').props.autoFocus).toBe(false);
  await act(async () => jest.advanceTimersByTime(100));
  expect(focus).toHaveBeenCalledTimes(1);
});

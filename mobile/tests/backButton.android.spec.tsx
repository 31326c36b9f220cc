import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Porchlight } from '../src/Porchlight';
import { press, standInDevice } from './support/phone';

it('goes back from recovery and from the picker’s Account, and only then leaves the app', async () => {
  const listeners = new Set<any>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const pressBack = () => act(async () => expect([...listeners].some((listener) => listener())).toBe(true));

  render(<Porchlight device={standInDevice()} />);
  await press('Forgot your password?');
  await pressBack();
  fireEvent.changeText(screen.getByLabelText('Email'), 'someone@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'anything');
  await press('Sign in');
  await press('Account');
  await pressBack();
  expect(await screen.findByText('Your households')).toBeTruthy();
  expect(listeners.size).toBe(0);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { open, press, startPhone } from './support/phone';
import { standInDisplay } from './support/standInDisplay';
import { standInPhotos } from './support/standInPhotos';

it('shows a photo from the camera at once, while the server is out of reach', async () => {
  const { device } = await startPhone();
  await open('NewPet');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom');
  await press('Take a photo');
  await press('Save');
  await open('Pets');
  await press(/^Tom/);
  const [name] = await device.photos.files.names();
  expect((await screen.findByLabelText('Photo of Tom')).props.source).toEqual({ uri: `file:///photos/${name}` });
});

it('keeps a photo that was still being resized when the pet was saved', async () => {
  let finishResizing = () => {};
  const photos = standInPhotos();
  const resized = new Promise<void>((resolve) => (finishResizing = resolve));
  await startPhone({ photos: { ...photos, pick: (from) => resized.then(() => photos.pick(from)) } });
  await open('NewPet');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom');
  fireEvent.press(screen.getByText('Take a photo'));
  await press('Save');
  await act(async () => finishResizing());
  await open('Pets');
  await press(/^Tom/);
  expect(await screen.findByLabelText('Photo of Tom')).toBeTruthy();
});

it('draws each weight at its own date', async () => {
  await startPhone();
  await open('Pets');
  await press(/^Pepper/);
  await press('Weight', 'radio');
  const chart = screen.getByLabelText(/^Weight chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const [last, second, third] = chart.findAllByType(Circle).map(({ props }) => props.cx);
  expect((last - second) / (second - third)).toBeCloseTo(34 / 33);
});

it('keeps the screen awake for as long as a recipe is open', async () => {
  const release = jest.fn();
  const keepAwake = jest.fn(() => release);
  await startPhone({ display: { ...standInDisplay(), keepAwake } });
  await open('Recipes');
  await press(/Apple crumble/);
  expect([keepAwake.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  await press('Back');
  expect(release).toHaveBeenCalledTimes(1);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Camera, CameraView } from 'expo-camera';
import { AppState, Linking, Platform } from 'react-native';
import { display as realDisplay } from '../src/device/display';
import { open, press, startPhone } from './support/phone';
import { standInDisplay } from './support/standInDisplay';

jest.mock('expo-brightness', () => {
  let level = 0.3;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: jest.fn(async (to) => void (level = to)),
    restoreSystemBrightnessAsync: jest.fn(),
  };
});

it('saves a scanned card, and shows it bright and awake only while it is in front', async () => {
  const display = standInDisplay();
  const { queued } = await startPhone({ display });
  await open('NewCard');
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await act(async () => camera.props.onBarcodeScanned({ type: 'ean13', data: '036000291452' }));
  fireEvent.changeText(screen.getByLabelText('Store'), 'Hardware Barn');
  const listening = jest.mocked(AppState.addEventListener).mockClear();
  await press('Save');
  await screen.findByText('0036000291452');
  expect(queued()).toMatchObject([{ input: { store: 'Hardware Barn', format: 'ean13', code: '0036000291452' } }]);
  expect(display.held).toEqual({ awake: 1, bright: 1 });

  const become = (state) => act(async () => listening.mock.calls.forEach(([, hear]) => hear(state)));
  await become('background');
  expect(display.held).toEqual({ awake: 0, bright: 0 });
  await become('active');
  expect(display.held).toEqual({ awake: 1, bright: 1 });
  await press('Edit card');
  expect(display.held).toEqual({ awake: 0, bright: 0 });
});

it('goes straight to typing when the camera is refused', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as any);
  await startPhone();
  await open('NewCard');
  expect(await screen.findByLabelText('Card number')).toBeTruthy();
});

it('returns the phone’s own brightness, even when one card is opened as another closes', async () => {
  realDisplay.brighten!()();
  realDisplay.brighten!()();
  await jest.advanceTimersByTimeAsync(0);
  const isAndroid = Platform.OS === 'android';
  expect(jest.mocked(Brightness.setBrightnessAsync).mock.calls.flat()).toEqual(isAndroid ? [1, 1] : [1, 0.3, 1, 0.3]);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(isAndroid ? 2 : 0);
});

it('opens a parcel’s page at its carrier, and queues its arrival', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { queued } = await startPhone();
  await open('Parcels');
  await press(/Pepper’s new bed/);
  await press('Open carrier’s page');
  await press('It’s arrived');
  expect(openURL).toHaveBeenCalledWith('https://www.ups.com/track?tracknum=1Z84E2A90368215507');
  expect(queued()).toMatchObject([{ action: 'set-status', input: { status: 'delivered' } }]);
});

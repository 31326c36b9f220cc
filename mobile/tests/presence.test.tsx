import { DeviceEventEmitter, NativeModules } from 'react-native';
import { watchPresence } from '../src/device/presence';

it('tells every watcher, and not only the last, that the network has gone', () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const losses = [jest.fn(), jest.fn()];
  const stops = losses.map((onNetworkLost) => watchPresence({ onReturn: jest.fn(), onNetworkLost }));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(losses.map((heard) => heard.mock.calls.length > 0)).toEqual([true, true]);
  stops.forEach((stop) => stop());
});

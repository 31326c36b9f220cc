import { fireEvent, render, screen } from '@testing-library/react-native';
import { Unreachable } from '../src/api/transport';
import { Porchlight } from '../src/Porchlight';
import { press, standInDevice } from './support/phone';

const OURS = 'https://home.example';

/** A phone that reaches only the family's own server. */
function phoneAtHome(defaultServer: string) {
  const device = standInDevice();
  const connect = (server: string, token: string | null) => {
    const transport = device.connect(server, token);
    const call = async (request) => {
      if (server !== OURS) throw new Unreachable();
      return request.path === '/health' ? { status: 'ok' } : transport.call(request);
    };
    return { ...transport, call };
  };
  return { ...device, defaultServer, connect };
}

async function typeAddress(address: string) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  await press('Use this server');
}

it('checks a typed server address, remembers it, and goes back to the usual one when it is cleared', async () => {
  const device = phoneAtHome('https://porchlight.example');
  render(<Porchlight device={device} />);
  await press('Use your own server');
  await typeAddress('hoem.example');
  expect(screen.getByText(/No Porchlight server answered/)).toBeTruthy();
  await typeAddress(' Home.example/ ');

  screen.unmount();
  render(<Porchlight device={device} />);
  await press('Server: home.example');
  await typeAddress('');
  expect(screen.getByText('Use your own server')).toBeTruthy();
});

it('asks for a server when the build has none, and signs in to it', async () => {
  const device = phoneAtHome('');
  render(<Porchlight device={device} />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'someone@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'anything');
  await press('Sign in');
  await typeAddress(OURS);
  await press('Sign in');
  expect(await screen.findByText('Lantern Lane')).toBeTruthy();
  expect(JSON.parse((await device.secret.read())!).server).toBe(OURS);
});

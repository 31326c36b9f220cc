import { recoveryRequest } from '../src/account/credentials';
import { serverChoice } from '../src/account/serverChoice';
import { fateWithout, successorIn } from '../src/households/departure';
import { testHousehold } from './support/household';

describe('a household whose member deletes their account', () => {
  const { household, admin, member, child, now } = testHousehold();

  it('carries on while another administrator remains', () => {
    expect(fateWithout([admin, member], member.id)).toBe('carries-on');
    expect(fateWithout([admin, { ...member, role: 'admin' }], admin.id)).toBe('carries-on');
  });

  it('counts nobody who has already left', () => {
    const formerAdmin = { ...member, role: 'admin' as const, leftAt: now };
    expect(fateWithout([admin, formerAdmin, child], admin.id)).toBe('handed-over');
    expect(fateWithout([admin, formerAdmin], admin.id)).toBe('deleted');
  });

  it('is handed only to someone who remains, without a child’s limits', () => {
    expect(successorIn(household, [child], child.id)).toMatchObject({ role: 'admin', allowedModules: [] });
    expect(() => successorIn(household, [child], admin.id)).toThrow('administrator of Home');
  });
});

it('takes a recovery code in any case, with spaces or dashes', () => {
  const typed = { email: 'a@b.co', code: ' acde-fghj – kmnp\nqrtw ', newPassword: 'long enough' };
  expect(recoveryRequest.parse(typed).code).toBe('ACDEFGHJKMNPQRTW');
});

describe('a server’s address', () => {
  it.each([
    [' Home.Example.com/ ', 'https://home.example.com'],
    ['home.example.com:8443', 'https://home.example.com:8443'],
    ['HTTPS://home.example.com/tasks?show=pending', 'https://home.example.com'],
    ['https://me:secret@home.example.com:443?a=b', 'https://home.example.com'],
    ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ])('reads %j as %s', (address, origin) => expect(serverChoice.parse({ address }).address).toBe(origin));

  it.each(['', 'our house', 'ftp://home.example.com'])('refuses %j', (address) =>
    expect(serverChoice.safeParse({ address }).error?.issues[0].message).toMatch(/^Enter an address/),
  );
});

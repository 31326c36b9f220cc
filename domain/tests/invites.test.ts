import { invitationTo, joinRequest } from '../src/households/invites';

it.each([
  'k7qm 4xrd',
  ' K7QM-4XRD\n',
  'Join us! The code is K7QM 4XRD xx',
  `${invitationTo('THAT WEEK', 'K7QM4XRD')}.\nSent from my phone`,
  invitationTo('Lantern Lane', 'K7QM4XRD'),
  invitationTo('The house with the code on its gate'.padEnd(120, '!'), 'K7QM4XRD'),
])('finds the invite code in %j', (code) => {
  expect(joinRequest.parse({ code })).toEqual({ code: 'K7QM4XRD' });
});

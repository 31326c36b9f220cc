import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import { addSampleHousehold } from '../../dev/sample';
import { button, checkbox, field, goOffline, goOnline, heading, openTab, radio, row, toggle, words } from './controls';
import { expect, test } from './fixtures';

test('Home starts with first steps, keeps its tiles in the person’s order, and rolls over at midnight', async ({
  server,
  device,
  passTime,
}) => {
  const sam = await (await server.person()).found('Flat', 'Europe/London');
  const [phone, laptop] = [await device(sam), await device(sam)];
  const parts = (page) => page.getByRole('heading', { name: /First steps|Today’s tasks|Next up/ });
  await expect(parts(phone)).toHaveText(['First steps', 'Today’s tasks', 'Next up']);
  await expect(row(phone, /Invite someone|Add your first task|Import a calendar/)).toHaveCount(3);
  await sam.post('tasks', { title: 'Pay the rent', dueAt: '2027-01-08' });
  await expect(parts(phone)).toHaveText(['Today’s tasks', 'Next up', 'First steps']);
  for (const page of [phone, laptop]) await button(page, 'Hide first steps').click();

  await goOffline(phone);
  await button(phone, 'Arrange tiles').click();
  await button(phone, 'Move Next up up').click();
  await toggle(phone, 'Parcels').click();
  await button(phone, 'Back').click();
  await expect(parts(phone)).toHaveText(['Next up', 'Today’s tasks']);
  await goOnline(phone);
  await expect(parts(laptop)).toHaveText(['Next up', 'Today’s tasks']);
  await expect(words(laptop, 'Parcels')).toBeHidden();

  await expect(checkbox(phone, 'Pay the rent')).toBeHidden();
  await passTime(14 * HOUR);
  await checkbox(phone, 'Pay the rent').click();
  await expect.poll(() => sam.list('tasks')).toMatchObject([{ status: 'done' }]);
});

test('a full Home has all five tiles on the first screen, and a dose can be skipped there', async ({
  server,
  device,
}) => {
  const { priya } = await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London');
  const page = await device(priya);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const dose = page.getByRole('group', { name: 'Folic acid at 12:30' });
  await expect(dose).toBeInViewport({ ratio: 1 });

  await row(dose, 'Folic acid').click();
  await button(page, 'Skipped').click();
  await expect(words(page, 'Skipped: Folic acid')).toBeVisible();
});

test('a reminder appears at its time, offline and with no Notification API, and opens its record in its household', async ({
  family: { admin },
  device,
  passTime,
}) => {
  const page = await device(admin);
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Notification'));
  await admin.post('events', { title: 'Dentist', startAt: '2027-01-07T12:00:00Z', reminders: [60, 30] });
  await admin.found('Cabin', 'Europe/London');
  await admin.post('tasks', { title: 'Order logs', dueAt: '2027-01-07T11:00:00Z', reminderMinutes: 30 });
  await page.goto('/switch');
  await row(page, 'Cabin').waitFor();
  await goOffline(page);
  const banners = page.getByRole('alert');
  await passTime(28 * MINUTE);
  await expect(banners).toHaveCount(0);
  await passTime(2 * MINUTE);
  await banners.waitFor();
  await button(page, 'Back').click();
  await row(banners, 'Order logs Due today at 11:00 · Cabin').click();
  await field(page, 'Notes').fill('Kiln dried');
  await expect(banners).toHaveCount(0);

  await passTime(30 * MINUTE);
  await row(banners, 'Dentist').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Order logs');
  await expect(field(page, 'Notes')).toHaveValue('Kiln dried');

  await passTime(30 * MINUTE);
  await row(banners, 'Dentist').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toHaveValue('Dentist');
  await button(page, 'Back').click();
  await expect(button(page, 'Home: switch household')).toBeVisible();
});

test('an event set to “Just me” reminds nobody else, and a refused permission is explained on Home', async ({
  family: { admin, member },
  device,
  passTime,
}) => {
  await admin.post('events', { title: 'Dentist', startAt: '2027-01-07T12:00:00Z', reminders: [60] });
  await admin.post('events', { title: 'Lunch', startAt: '2027-01-07T12:00:00Z', reminders: [60] });
  const [ada, ben] = [await device(admin), await device(member)];
  await row(ben, 'Dentist').click();
  await radio(ben, 'Just me').click();
  await field(ben, 'Title').fill('Ben’s dentist');
  await button(ben, 'Save').click();
  await row(ada, 'Ben’s dentist').waitFor();
  await ada.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await ada.reload();
  await button(ada, 'Turn on').click();
  await button(ada, 'Done').click();
  await passTime(HOUR);
  await expect(ben.getByRole('alert')).toHaveCount(2);
  await expect(ada.getByRole('alert')).toHaveText([/Lunch/]);
});

test('a notice shows once, waits in the list, leads to its task, and can be turned off', async ({
  family: { admin, member, child },
  device,
}) => {
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  const page = await device(admin);
  await openTab(page, 'Tasks');
  await child.post('tasks', { title: 'Bake scones' });
  await row(page.getByRole('alert'), 'Cleo’s task needs approval').click();
  await button(page, 'Approve').click();

  await openTab(page, 'Home');
  await member.post('tasks', { title: 'Mow the lawn', assignees: [admin.id] });
  await expect(page.getByRole('alert')).toContainText('Ben assigned you a task');
  await page.reload();
  await button(page, 'Notices, 1 new').waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);
  await button(page, 'Notices, 1 new').click();
  await row(page, 'Ben assigned you a task').click();
  await expect(field(page, 'Title')).toHaveValue('Mow the lawn');
  await button(page, 'Back').click();

  await button(page, 'Notification settings').click();
  await toggle(page, /^Assigned tasks/).click();
  await button(page, 'Back').click();
  await button(page, 'Clear all').click();
  await button(page, 'Clear').click();
  await expect(heading(page, 'You’re up to date')).toBeVisible();
  await expect.poll(() => admin.ok('GET', '/me')).toMatchObject({ user: { prefs: { mutedAlerts: ['assigned'] } } });
});

test('a dose that falls due just after a reload is shown, by the browser too, and its button logs it', async ({
  family: { admin },
  device,
  passTime,
}) => {
  await admin.post('/me/medications', { name: 'Iron', times: ['10:30', '11:00'], stock: 9, timeZone: 'Europe/London' });
  const page = await device(admin);
  await passTime(30 * MINUTE);
  await page.getByRole('alert').waitFor();
  await page.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); window.poppedUp = title; }
  }`);
  await page.reload();
  await heading(page, 'Hello, Ada').waitFor();
  await passTime(30 * MINUTE);
  await button(page.getByRole('alert'), 'Taken').click();
  await expect
    .poll(() => admin.list('/me/dose-logs'))
    .toMatchObject([{ action: 'taken', scheduledAt: '2027-01-07T11:00:00.000Z' }]);
  expect(await page.evaluate('window.poppedUp')).toBe('Iron');
});

test('a dose’s banner goes once the dose counts as missed', async ({ family: { admin }, device, passTime }) => {
  await admin.post('/me/medications', { name: 'Iron', times: ['10:30'], timeZone: 'Europe/London' });
  const page = await device(admin);
  await passTime(30 * MINUTE);
  await page.getByRole('alert').waitFor();
  await passTime(110 * MINUTE);
  await expect(page.getByRole('alert')).toContainText('Iron');
  await passTime(10 * MINUTE);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a double tap on a banner’s Taken logs one of two doses', async ({ family: { admin }, device, passTime }) => {
  for (const name of ['Iron', 'Zinc'])
    await admin.post('/me/medications', { name, times: ['10:30'], timeZone: 'Europe/London' });
  const page = await device(admin);
  await passTime(30 * MINUTE);
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await button(page.getByRole('alert'), 'Taken').first().dblclick({ delay: 20 });
  await heading(page, 'Logged as taken').waitFor();
  await expect(page.getByRole('alert')).toHaveCount(1);
});

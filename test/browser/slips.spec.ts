import { addItem, button, checkbox, field, openTab, radio, row, words } from './controls';
import { expect, test } from './fixtures';

/** Two taps on one spot at the same moment, the second once another row has slid there. */
async function doubleTap(page, control, afterFirst) {
  await control.waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await afterFirst.waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double tap ticks or approves one thing, and not the one that takes its place', async ({ device, family }) => {
  const { admin, child } = family;
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  for (const [index, name] of ['Apples', 'Bread', 'Cheese'].entries()) {
    await admin.post('shopping-items', { name });
    await admin.post('tasks', { title: `Buy ${name}`, dueAt: `2027-01-0${index + 1}` });
    await child.post('tasks', { title: `Eat ${name}` });
  }
  const page = await device(admin);
  await openTab(page, 'Shopping');
  await doubleTap(page, checkbox(page, 'Apples'), words(page, '2 to buy'));
  await openTab(page, 'Tasks');
  await doubleTap(page, checkbox(page, 'Buy Apples'), words(page, '2 to do'));
  await radio(page, /^Pending approval/).click();
  await doubleTap(page, button(page, 'Approve').first(), words(page, 'Approved'));
  await openTab(page, 'Shopping');
  await addItem(page, 'bread');
  await expect(words(page, 'Already on the list: Bread')).toBeVisible();
  await expect(words(page, '2 to buy')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(words(page, '3 to do · 2 overdue')).toBeVisible();
});

test('quick ticks on different rows all count, and a second tap on Save presses nothing', async ({
  device,
  family,
}) => {
  for (const name of ['Apples', 'Bread', 'Cheese']) await family.admin.post('shopping-items', { name });
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await words(page, '3 to buy').waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (const name of ['Cheese', 'Bread']) await checkbox(page, name).click();
  await expect(words(page, '1 to buy')).toBeVisible();
  await page.clock.resume();

  await page.goto('/calendar/events/new');
  await field(page, 'Title').fill('Picnic');
  await doubleTap(page, button(page, 'Save'), button(page, 'Calendar settings'));
  await button(page, 'Add event').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a half-typed date holds a sheet open, until another control replaces it', async ({ device, family }) => {
  await family.admin.post('tasks', { title: 'Sweep' });
  const page = await device(family.admin);
  await page.goto('/tasks');
  await button(page, 'Filter tasks').click();
  await field(page, 'Due from').pressSequentially('0202');
  await button(page, 'Show tasks').click();
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  await radio(page, 'Today').click();
  await expect(field(page, 'Due from')).toHaveValue('2027-01-07');
  await button(page, 'Show tasks').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an editor keeps its text when its user’s role changes, and Save says why not', async ({ device, family }) => {
  const { id } = await family.admin.post('tasks', { title: 'Sweep' });
  await family.admin.ok('PATCH', `/households/${family.admin.householdId}`, { childTaskApproval: true });
  const page = await device(family.member);
  await page.goto(`/tasks/${id}`);
  await field(page, 'Notes').fill('Under the stairs too');
  await family.admin.ok('PATCH', `members/${family.member.id}`, { role: 'child' });
  await words(page, 'An administrator will check this').waitFor();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('only change what you added');
  await expect(field(page, 'Notes')).toHaveValue('Under the stairs too');
});

test('a half-typed date or time stops the save, and says what is missing', async ({ device, family: { admin } }) => {
  const page = await device(admin);
  await page.goto('/tasks/new');
  await field(page, 'Title').fill('Renew the passport');
  await field(page, 'Due').pressSequentially('020227');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a real date, with all four digits of the year.');
  await field(page, 'Due').fill('2027-02-02');
  await field(page, 'Time').pressSequentially('09');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill in every part of the time.');
  await button(page, 'Clear time').click();
  await button(page, 'Save').click();
  await expect.poll(() => admin.list('tasks')).toMatchObject([{ dueAt: '2027-02-02' }]);
});

test('an event’s end time before its start means the next day, until it is changed again', async ({
  device,
  family,
}) => {
  const page = await device(family.admin);
  await page.goto('/calendar/events/new');
  await field(page, 'Start time').fill('23:00');
  await field(page, 'End time').fill('23:15');
  await expect(field(page, 'Ends')).toHaveValue('2027-01-07');
  await field(page, 'End time').fill('06:00');
  await expect(field(page, 'Ends')).toHaveValue('2027-01-08');
  await field(page, 'End time').fill('23:30');
  await expect(field(page, 'Ends')).toHaveValue('2027-01-07');
});

test('a task added from an empty Today on Home is due today', async ({ device, family }) => {
  const page = await device(family.admin);
  await row(page, 'Nothing due today').click();
  await field(page, 'Title').fill('Ring the bank');
  await field(page, 'Title').press('Enter');
  await expect(checkbox(page, 'Ring the bank')).toBeVisible();
});

test('someone’s edit can still be saved after another person deletes the task and undoes that', async ({
  device,
  family,
}) => {
  const { id } = await family.admin.post('tasks', { title: 'Sweep' });
  const [ada, ben] = [await device(family.admin), await device(family.member)];
  for (const page of [ada, ben]) await page.goto(`/tasks/${id}`);
  await field(ada, 'Notes').fill('Under the stairs too');
  await button(ben, 'Delete task').click();
  await button(ben, 'Undo').click();
  await expect.poll(() => family.admin.list('tasks')).toMatchObject([{ id, createdBy: family.member.id }]);
  await family.member.ok('PATCH', '/me', { displayName: 'Benjamin' });
  await checkbox(ada, 'Benjamin').waitFor();
  await button(ada, 'Save').click();
  await expect.poll(() => family.admin.list('tasks')).toMatchObject([{ notes: 'Under the stairs too' }]);
});

test('an administrator corrects a child’s task and approves it in its editor', async ({
  device,
  family: { admin, child },
}) => {
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  const { id } = await child.post('tasks', { title: 'Tidy my rume' });
  const page = await device(admin);
  await page.goto(`/tasks/${id}`);
  await expect(words(page, 'waiting for your approval')).toBeVisible();
  await field(page, 'Title').fill('Tidy my room');
  await button(page, 'Approve').click();
  await expect.poll(() => admin.list('tasks')).toMatchObject([{ title: 'Tidy my room', status: 'active' }]);
});

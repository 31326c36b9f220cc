import { MINUTE } from '@porchlight/domain/time/zones';
import { addLongThread } from '../../dev/longThread';
import { button, checkbox, field, goOffline, goOnline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

const line = (page, text: string | RegExp) => page.getByRole('article').filter({ hasText: text });
const said = (page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function send(page, text: string) {
  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');
}

test('two people talk, react, quote and delete, and see what is unread or unsent', async ({ device, family }) => {
  const ada = await device(family.admin, { permissions: ['clipboard-read', 'clipboard-write'] });
  const ben = await device(family.member);
  await ada.goto('/chat');
  await expect(heading(ada, 'No messages yet')).toBeVisible();
  await send(ada, 'The gate code is 4471');
  await send(ada, '<b>Map:</b> example.com/walk, not file:///walk.txt');

  await expect(ben.getByRole('tab', { name: 'More' })).toContainText('2');
  await openTab(ben, 'More');
  await row(ben, 'Ada: <b>Map').click();
  await expect(heading(ben, 'Today')).toBeVisible();
  await expect(words(ben, 'New messages')).toBeVisible();
  await expect(ben.getByRole('tablist')).toBeHidden();
  await button(ben, 'Back').click();
  await expect(ben.getByRole('tab', { name: 'More' })).not.toContainText('2');
  await row(ben, 'Ada: <b>Map').click();
  await expect(ben.getByRole('link')).toHaveAttribute('href', 'https://example.com/walk');
  const left = async (page) => (await said(page, 'The gate code is 4471').boundingBox()).x;
  expect(await left(ada)).toBeGreaterThan(await left(ben));

  await said(ben, 'The gate code is 4471').click({ delay: 700 });
  await checkbox(sheet(ben), '👍').click();
  await checkbox(ada, '👍 Ben').click();
  await expect(checkbox(ben, '👍 You and Ada')).toHaveText('👍 2');

  await row(ben, 'Options for “The gate').press('Enter');
  await expect(button(ben, 'Delete')).toBeHidden();
  await button(ben, 'Reply').click();
  await expect(field(ben, 'Message')).toBeFocused();
  await goOffline(ben);
  await send(ben, 'Thanks');
  await expect(line(ben, 'Thanks').getByLabel('Waiting to send')).toBeVisible();
  await goOnline(ben);
  await expect(line(ben, 'Thanks').getByLabel('Sent')).toBeVisible();
  await expect(line(ada, 'Thanks')).toContainText('4471');

  await row(ada, 'Options for “The gate').click();
  await button(ada, 'Copy').click();
  await expect.poll(() => ada.evaluate('navigator.clipboard.readText()')).toBe('The gate code is 4471');
  await button(ada, 'Dismiss').click();
  await row(ada, 'Options for “The gate').click();
  await button(ada, 'Delete').click();
  await button(ada, 'Delete for everyone').click();
  await expect(said(ben, 'Message deleted')).toHaveCount(2);
  await expect(words(ben, '4471')).toHaveCount(0);

  const height = async () => (await field(ada, 'Message').boundingBox())!.height;
  const oneLine = await height();
  await send(ada, 'long '.repeat(801));
  await expect(words(ada, 'Use 4,000 characters or fewer.')).toBeVisible();
  await expect(field(ada, 'Message')).toHaveValue('long '.repeat(801));
  expect(await height()).toBeGreaterThan(2 * oneLine);
});

test('a long thread opens at the newest, follows a quote and keeps its place', async ({ device, family, server }) => {
  const say = (text: string, replyToId?: string) => family.member.post('messages', { text, replyToId });
  const thread = await addLongThread(server.backend.storage, family.member, 6000, server.clock.now());
  await say('About that', thread[2000].id);
  const ada = await device(family.admin);
  await ada.goto('/chat', { waitUntil: 'networkidle' });
  await expect(said(ada, 'About that')).toBeInViewport({ ratio: 1 });
  await say('Followed');
  await expect(said(ada, 'Followed')).toBeInViewport({ ratio: 1 });

  await button(ada, 'Ben Line 2000.').click();
  await expect(line(ada, 'Line 2001.')).toBeInViewport();
  await expect(button(ada, 'Go to the newest')).toBeVisible();
  await expect(line(ada, 'Line 1999.')).toBeAttached();
  await expect(line(ada, 'Line 2000.')).toBeInViewport();
  const place = await line(ada, 'Line 2001.').boundingBox();
  await say('Meanwhile');
  await expect(button(ada, '1 new message')).toBeVisible();
  expect(await line(ada, 'Line 2001.').boundingBox()).toEqual(place);
  await button(ada, '1 new message').click();
  await expect(said(ada, 'Meanwhile')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => family.admin.list('chat-bookmarks')).toMatchObject([{ seq: 6003 }]);

  await button(ada, 'Ben Line 2000.').click();
  await expect(line(ada, 'Line 2001.')).toBeInViewport();
  await ada.mouse.move(200, 400);
  const lineInView = async () => {
    const shown = await ada.waitForFunction(
      () =>
        [...document.querySelectorAll('article')]
          .find((each) => Math.abs(each.getBoundingClientRect().y - 400) < 200)
          ?.textContent?.match(/Line (\d+)/)?.[1],
    );
    return Number(await shown.jsonValue());
  };
  let reached = await lineInView();
  while (reached > 1780) {
    await ada.mouse.wheel(0, -1500);
    await ada.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');
    const further = await lineInView();
    expect(reached - further, 'older pages join on without a jump').toBeLessThan(60);
    reached = further;
  }
  await send(ada, 'Mine');
  await expect(said(ada, 'Mine')).toBeInViewport({ ratio: 1 });
});

test('the keyboard goes back through a thread in order, though its rows are reused', async ({
  device,
  family,
  server,
}) => {
  await addLongThread(server.backend.storage, family.member, 89, server.clock.now());
  await family.member.post('messages', { text: 'Line 89.' });
  const ada = await device(family.admin);
  await ada.goto('/chat', { waitUntil: 'networkidle' });
  await row(ada, 'Options for “Line 89.').focus();
  for (let number = 88; number > 60; number -= 1) {
    const options = row(ada, `Options for “Line ${number}.`);
    await options.waitFor({ state: 'attached' });
    await ada.keyboard.press('Shift+Tab');
    await expect(options).toBeFocused();
    const hasReaction = number % 10 === 9;
    if (hasReaction) await ada.keyboard.press('Shift+Tab');
  }
});

test('acceptance 6: a poll closes by itself after a minute, offline too, and shows its results', async ({
  device,
  family,
  passTime,
}) => {
  const [ada, ben] = [await device(family.admin), await device(family.member)];
  for (const page of [ada, ben]) await page.goto('/chat');
  await button(ada, 'New poll').click();
  await field(ada, 'Question').fill('Tea?');
  await field(ada, 'Option 1').fill('Soup');
  await button(ada, 'Post poll').click();
  await expect(words(ada, 'Give at least 2 options.')).toBeVisible();
  await field(ada, 'Option 2').fill('Pie');
  await field(ada, 'Option 2').press('Enter');
  await ada.keyboard.type('Toast');
  await radio(ada, 'Pick a time').click();
  await field(ada, 'Closing date').fill('2027-01-07');
  await field(ada, 'Closing time').fill('10:01');
  await button(ada, 'Post poll').click();

  await radio(ben, 'Toast, 0 votes').click();
  await radio(ben, 'Pie, 0 votes').click();
  await radio(ada, 'Soup, 0 votes').click();
  await expect(radio(ada, 'Pie, 1 vote: Ben')).toBeVisible();
  await expect(words(ben, '2 votes · closes today at 10:01')).toBeVisible();

  await goOffline(ben);
  await radio(ben, /^Soup/).click();
  await passTime(MINUTE);
  await expect(words(ben, 'Winner: Soup')).toBeVisible();
  await goOnline(ben);
  await expect(ben.getByRole('alert')).toContainText('That poll has closed');
  for (const page of [ada, ben]) {
    await expect(words(page, 'It’s a tie: Soup and Pie')).toBeVisible();
    await expect(words(page, 'Final results · 2 votes')).toBeVisible();
    await expect(radio(page, 'Toast, 0 votes')).toBeDisabled();
  }
});

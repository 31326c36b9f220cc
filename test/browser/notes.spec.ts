import { MINUTE } from '@porchlight/domain/time/zones';
import { button, checkbox, field, goOffline, goOnline, heading, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

test('acceptance 7: a note that is being edited is read-only for others, until it is free', async ({
  device,
  family,
  passTime,
}) => {
  const { id } = await family.admin.post('notes', { title: 'Wi-Fi', body: 'Old' });
  const [ada, ben] = [await device(family.admin), await device(family.member)];
  const holder = async () => (await family.admin.list<any>('notes'))[0].lockedBy;
  await ada.goto(`/notes/${id}`);
  await ben.goto('/notes');
  await row(ben, 'General').click();
  await row(ben, 'Being edited by Ada').click();
  await expect(words(ben, 'Being edited by Ada.')).toBeVisible();
  await expect(ben.getByRole('textbox')).toHaveCount(0);
  await field(ada, 'Note').fill('Behind the router');
  await expect(words(ben, 'Behind the router')).toBeVisible();

  await passTime(5 * MINUTE);
  await field(ben, 'Note').fill('On the fridge');
  await expect(words(ada, 'Being edited by Ben.')).toBeVisible();
  await expect(words(ada, 'On the fridge')).toBeVisible();
  await button(ben, 'Done').click();
  await expect(field(ada, 'Note')).toHaveValue('On the fridge');
  await expect.poll(holder).toBeNull();
});

test('an offline edit that a lock refuses rolls back, and can be saved as a copy', async ({ device, family }) => {
  const { id } = await family.admin.post('notes', { title: 'Wi-Fi', body: 'The old words' });
  const ada = await device(family.admin);
  await ada.goto('/notes');
  await row(ada, 'General').click();
  await row(ada, 'The old words').waitFor();
  await goOffline(ada);
  await family.member.post(`notes/${id}/lock`);
  await row(ada, 'Wi-Fi').click();
  await field(ada, 'Note').fill('Typed on the train');
  await goOnline(ada);
  await expect(words(ada, 'Being edited by Ben.')).toBeVisible();
  await expect(words(ada, 'The old words')).toBeVisible();
  await expect(words(ada, 'Your changes weren’t saved')).toBeVisible();

  await ada.goto('/notes');
  await button(ada, 'Save as a copy').click();
  await button(ada, 'Open').click();
  await expect(field(ada, 'Title')).toHaveValue('Wi-Fi (copy)');
  await expect(field(ada, 'Note')).toHaveValue('Typed on the train');
});

test('a checklist is typed, reordered, moved, found and deleted with its group', async ({
  device,
  family,
  passTime,
}) => {
  await family.admin.post('note-groups', { name: 'Shed' });
  const ada = await device(family.admin);
  const stored = async () =>
    (await family.member.list<any>('notes'))[0].items.map(({ text, done }) => (done ? `✓ ${text}` : text));
  await ada.goto('/notes');
  await button(ada, 'Add group').click();
  await ada.keyboard.type('Trips\n');
  await heading(ada, 'Trips').waitFor();
  await button(ada, 'Add note').click();
  await field(ada, 'Title').fill('Kit');
  await radio(ada, 'Checklist').click();
  await button(ada, 'Start writing').click();

  await expect(field(ada, 'Item 1')).toBeFocused();
  await ada.keyboard.type('Tent\nGas ');
  await passTime(1000);
  await expect.poll(stored).toEqual(['Tent', 'Gas']);
  await ada.keyboard.type('stove\n');
  await ada.keyboard.insertText('- Map\n\n- Rope');
  await ada.keyboard.press('Enter');
  await ada.keyboard.press('Backspace');
  await ada.keyboard.type('s');
  await checkbox(ada, 'Tent').click();
  await button(ada, 'Remove Tent').click();
  await button(ada, 'Undo').click();
  await button(ada, 'Remove Map').click();
  await button(ada, 'Reorder').click();
  await button(ada, 'Move Ropes up').click();
  await expect.poll(stored).toEqual(['✓ Tent', 'Ropes', 'Gas stove']);

  await button(ada, 'Note options').click();
  await radio(ada, 'Shed').click();
  await button(sheet(ada), 'Close').click();
  await button(ada, 'Done').click();
  await expect(heading(ada, 'No notes yet')).toBeVisible();
  await button(ada, 'Edit group').click();
  await field(ada, 'Name').fill('Holidays');
  await button(ada, 'Save').click();
  await button(ada, 'Back').click();
  await field(ada, 'Search all notes').fill('STOVE');
  await expect(row(ada, /^Kit/)).toBeVisible();
  await button(ada, 'Clear search').click();

  await row(ada, 'Shed').click();
  await button(ada, 'Edit group').click();
  await button(ada, 'Delete group').click();
  await expect(sheet(ada)).toContainText('Its 1 note will be deleted too');
  await button(ada, 'Delete').click();
  await expect(row(ada, 'Holidays')).toBeVisible();
  await expect.poll(() => family.member.list('notes')).toEqual([]);

  await button(ada, 'Add note').click();
  await ada.keyboard.type('Ferry times\n');
  await button(ada, 'Done').click();
  await expect(row(ada, /^Holidays.*Ferry times/)).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY, HOUR } from '@porchlight/domain/time/zones';
import sharp from 'sharp';
import type { ApiUser } from '../../dev/apiUser';
import { serverPerFile } from '../../test/support/serverPerFile';
import { sweepPhotos } from '../src/jobs/sweepPhotos';
import { photos } from '../src/models/photos';

const server = serverPerFile();

const picture = (width = 40, height = 30) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const send = (user: ApiUser, bytes: Uint8Array, query = '') =>
  user.send<any>('POST', `/media${query}`, bytes, { 'Content-Type': 'image/jpeg' });
const upload = async (user: ApiUser): Promise<string> => (await send(user, await picture().png().toBuffer())).body.path;
const statusFor = (path: string, ...people: ApiUser[]) =>
  Promise.all(people.map(async (person) => (await person.send('GET', path)).status));

/** Which of these photos the server still holds. Every file must have its row, and every row its file. */
async function kept(...paths: string[]) {
  const rows = await server.backend.storage.find(photos, {});
  expect((await readdir(server.backend.settings.MEDIA_DIR)).sort()).toEqual(rows.map((row) => row.fileName).sort());
  return paths.map((path) => rows.some((row) => row.path === path));
}

describe('an upload', () => {
  it('is turned upright, made smaller and stripped of where it was taken', async () => {
    const user = await server.person();
    const original = await picture(3200, 1600)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const served = await user.send<ArrayBuffer>('GET', (await send(user, original)).body.path);
    const { width, height, exif, xmp } = await sharp(served.body).metadata();
    expect({ width, height, exif, xmp }).toEqual({ width: 800, height: 1600 });
    expect(served.headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('can be a form with exactly one file, whose name is ignored', async () => {
    const user = await server.person();
    const file = new Blob([await picture().webp().toBuffer()]);
    const post = (...names: string[]) => {
      const body = new FormData();
      body.append('note', 'Hello');
      for (const name of names) body.append('photo', file, name);
      return fetch(`${server.origin}/media`, {
        method: 'POST',
        body,
        headers: { Authorization: `Bearer ${user.token}` },
      });
    };
    const { path } = await (await post('../rex.webp')).json();
    expect([await statusFor(path, user), await kept(path)]).toEqual([[200], [true]]);
    expect([(await post()).status, (await post('a', 'b')).status]).toEqual([400, 400]);
    expect(
      (await user.send('POST', '/media', 'torn', { 'Content-Type': 'multipart/form-data; boundary=x' })).status,
    ).toBe(400);
  });

  it('must be a whole, real image', async () => {
    const user = await server.person();
    const cut = (await picture(800, 800).jpeg().toBuffer()).subarray(0, 1000);
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const bytes of [Buffer.alloc(0), Buffer.from('<html>'), svg, cut])
      expect(await send(user, bytes)).toMatchObject({ status: 400, body: { error: { code: 'not_a_photo' } } });
    expect((await user.send('POST', '/media', { photo: 'rex' })).status).toBe(400);
    expect((await send(user, await picture().png().toBuffer(), '?id=../rex')).status).toBe(400);
  });

  it('may be up to 10 MB and 50 megapixels', async () => {
    const user = await server.person();
    const small = await picture().jpeg().toBuffer();
    const ofSize = async (size: number) => (await send(user, Buffer.concat([small], size))).status;
    expect([await ofSize(10 * 2 ** 20), await ofSize(10 * 2 ** 20 + 1), await ofSize(11 * 2 ** 20)]).toEqual([
      201, 413, 413,
    ]);
    expect((await send(user, await picture(10_000, 5001).jpeg().toBuffer())).status).toBe(413);
  });

  it('can be repeated under its id, but not replaced or taken over', async () => {
    const { admin, member } = await server.family();
    const id = randomUUID();
    const [first, second] = await Promise.all([40, 80].map((width) => picture(width).png().toBuffer()));
    const answers = await Promise.all([send(admin, first, `?id=${id}`), send(admin, first, `?id=${id}`)]);
    answers.push(await send(admin, second, `?id=${id}`));
    expect(answers.map(({ body }) => body)).toEqual(Array(3).fill({ path: `/media/${id}` }));
    expect((await send(member, second, `?id=${id}`)).status).toBe(409);
    expect((await sharp(await admin.ok<ArrayBuffer>('GET', `/media/${id}`)).metadata()).width).toBe(40);
    expect(await kept(`/media/${id}`)).toEqual([true]);
  });
});

describe('a photo is seen', () => {
  it('by its uploader alone, and then by whoever may read its pet', async () => {
    const { admin, member, child } = await server.family();
    const stranger = await server.person();
    const photoPath = await upload(admin);
    expect(await statusFor(photoPath, admin, member)).toEqual([200, 404]);
    await admin.post('pets', { name: 'Rex', species: 'Dog', photoPath });
    expect(await statusFor(photoPath, member, child, stranger)).toEqual([200, 200, 404]);
    await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['recipes'] });
    await admin.ok('DELETE', `members/${member.id}`);
    expect(await statusFor(photoPath, member, child)).toEqual([404, 404]);
    expect((await fetch(server.origin + photoPath)).status).toBe(401);
  });

  it('by nobody else once its recipe is personal, even if they put its path on their own record', async () => {
    const { admin, member } = await server.family();
    const photoPath = await upload(member);
    const borrow = async () => (await admin.send('POST', 'recipes', { title: 'Mine', photoPath })).status;
    expect(await borrow()).toBe(400);
    const { id } = await member.post('recipes', { title: 'Stew', photoPath });
    expect(await admin.patch(`recipes/${id}`, { title: 'Hotpot', photoPath })).toMatchObject({ photoPath });
    expect(await borrow()).toBe(400);
    await member.patch(`recipes/${id}`, { visibility: 'personal' });
    expect([await borrow(), await admin.list('recipes')]).toEqual([400, []]);
    expect(await statusFor(photoPath, member, admin)).toEqual([200, 404]);
  });

  it('in no other household, even its uploader’s', async () => {
    const { admin } = await server.family();
    const photoPath = await upload(admin);
    await admin.post('pets', { name: 'Rex', photoPath });
    await admin.found('Cabin', 'UTC');
    expect(await admin.send('POST', 'pets', { name: 'Rex', photoPath })).toHaveProperty('body.error.details.photoPath');
  });
});

describe('a photo is removed', () => {
  it('as soon as the last record that shows it lets it go', async () => {
    const { admin } = await server.family();
    const [first, second] = [await upload(admin), await upload(admin)];
    const pet = await admin.post('pets', { name: 'Rex', photoPath: first });
    await admin.post('vaccines', { petId: pet.id, name: 'Rabies', givenOn: '2026-05-01', nextDue: '2027-05-01' });
    await admin.post('weight-entries', { petId: pet.id, date: '2026-05-01', kg: 0.035 });
    expect(await admin.list('weight-entries')).toMatchObject([{ date: '2026-05-01', kg: 0.035 }]);
    const recipe = await admin.post('recipes', { title: 'Dog biscuits', photoPath: first });
    await admin.patch(`pets/${pet.id}`, { photoPath: second });
    expect(await kept(first, second)).toEqual([true, true]);
    await admin.patch(`recipes/${recipe.id}`, { photoPath: null });
    expect(await kept(first, second)).toEqual([false, true]);
    await admin.ok('DELETE', `pets/${pet.id}`);
    expect([await kept(second), await admin.list('vaccines')]).toEqual([[false], []]);
  });

  it('when its owner leaves, if its recipe was personal', async () => {
    const { admin, member } = await server.family();
    const [personal, shared] = [await upload(member), await upload(member)];
    await member.post('recipes', { title: 'Mine', visibility: 'personal', photoPath: personal });
    await member.post('recipes', { title: 'Ours', photoPath: shared });
    await admin.ok('DELETE', `members/${member.id}`);
    expect([await kept(personal, shared), await statusFor(shared, admin, member)]).toEqual([
      [false, true],
      [200, 404],
    ]);
  });

  it('after its account or its household is deleted, unless others still share it', async () => {
    const { admin, member } = await server.family();
    const [loose, personal, shared] = [await upload(member), await upload(member), await upload(member)];
    await member.post('recipes', { title: 'Mine', visibility: 'personal', photoPath: personal });
    await member.post('recipes', { title: 'Ours', photoPath: shared });
    await member.ok('DELETE', '/me', { password: member.password });
    await sweepPhotos(server.backend);
    expect([await kept(loose, personal, shared), await statusFor(shared, admin)]).toEqual([
      [false, false, true],
      [200],
    ]);
    await admin.ok('DELETE', `/households/${admin.householdId}`);
    await sweepPhotos(server.backend);
    expect(await kept(shared)).toEqual([false]);
  });

  it('a week after it was last uploaded, if nothing has taken it', async () => {
    const { admin } = await server.family();
    const [loose, resent, taken] = [await upload(admin), await upload(admin), await upload(admin)];
    await admin.post('pets', { name: 'Rex', photoPath: taken });
    server.clock.advance(6 * DAY);
    await send(admin, await picture().png().toBuffer(), resent.replace('/media/', '?id='));
    await sweepPhotos(server.backend);
    expect(await kept(loose)).toEqual([true]);
    server.clock.advance(DAY + HOUR);
    expect((await admin.send('POST', 'pets', { name: 'Late', photoPath: loose })).status).toBe(400);
    await Promise.all([sweepPhotos(server.backend), sweepPhotos(server.backend)]);
    expect(await kept(loose, resent, taken)).toEqual([false, true, true]);
  });
});

it('stores a recipe’s lists exactly as they were typed', async () => {
  const { admin } = await server.family();
  const typed = { title: 'Pie', ingredients: [{ name: '<b>"Egg"</b>', qty: '½' }], steps: ['NULL', '{a,"b"}\\\nc'] };
  await admin.post('recipes', typed);
  expect(await admin.list('recipes')).toMatchObject([typed]);
});

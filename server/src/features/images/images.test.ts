import { LIMITS } from '@attendance/core/rules';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makeParent, makePlayer, makeTeam, makeUser, withTestServer } from '../../testing';
import { formWith, makePicture, upload } from '../../testing/uploads';

const server = withTestServer();
const statusOf = async (person, url) => (await person.send('GET', url)).status;
const storedImages = async () => (await server.context.db.selectFrom('images').select('id').execute()).length;

test('a photo is stored upright, small and without its metadata', async () => {
  const user = await makeUser(server, 'Paul Player');
  const sideways = makePicture(2000, 1000)
    .withExif({ IFD0: { Artist: 'Home Street 1' } })
    .withMetadata({ orientation: 6 });
  const file = await sideways.jpeg().toBuffer();
  expect(file.includes('Home Street')).toBe(true);
  const { photoUrl } = (await upload(user, '/me/photo', file)).body;

  const { body, headers } = await user.send('GET', photoUrl);
  const { width, height, exif, orientation } = await sharp(body).metadata();
  expect({ width, height, exif, orientation }).toEqual({ width: 256, height: 512 });
  expect(body.includes('Home Street')).toBe(false);
  expect(headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('private'),
  });
});

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])(
  'a %s file is accepted, whatever its name says',
  async (format) => {
    const user = await makeUser(server, 'Paul Player');
    expect((await upload(user, '/me/photo', await makePicture().toFormat(format).toBuffer())).status).toBe(
      200,
    );
  },
);

test.each([
  ['text', async () => 'Dear coach'],
  ['nothing', async () => ''],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['half a picture', async () => (await makePicture(900, 900).png().toBuffer()).subarray(0, 200)],
])('a file that holds %s is refused, and the photo stays', async (_, makeFile) => {
  const user = await makeUser(server, 'Paul Player');
  const { photoUrl } = (await upload(user, '/me/photo')).body;
  expect((await upload(user, '/me/photo', await makeFile())).body.error.fields).toEqual({
    file: 'not_an_image',
  });
  expect((await user.get('/me')).photoUrl).toBe(photoUrl);
  expect(await statusOf(user, photoUrl)).toBe(200);
});

test('a picture past 10 MB or 50 megapixels is refused with the limit', async () => {
  const user = await makeUser(server, 'Paul Player');
  const small = await makePicture().jpeg().toBuffer();
  const padded = (bytes) => Buffer.concat([small], bytes);
  expect((await upload(user, '/me/photo', padded(LIMITS.imageBytes))).status).toBe(200);
  expect(await upload(user, '/me/photo', padded(LIMITS.imageBytes + 1))).toMatchObject({
    status: 413,
    body: { error: { code: 'too_large', message: expect.stringContaining('10 MB') } },
  });

  // Only the header has to claim the size.
  const huge = Buffer.from(small);
  const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(5001, frame + 5);
  huge.writeUInt16BE(10_000, frame + 7);
  expect((await upload(user, '/me/photo', huge)).body.error.fields).toEqual({ file: 'too_many_pixels:50' });
});

test('a request without the part "file" says so', async () => {
  const user = await makeUser(server, 'Paul Player');
  for (const body of [undefined, formWith('x', 'picture')]) {
    expect((await user.refusal('PUT', '/me/photo', body)).fields).toEqual({ file: 'required' });
  }
});

test("a child's photo is for the team alone, and only while the child is in it", async () => {
  const { team, coach } = await makeTeam(server);
  const [parent, teammate] = [await makeParent(server, team), await makePlayer(server, team)];
  const stranger = await makeUser(server, 'Sam Stranger');
  const { photoUrl } = (await upload(parent, `/members/${parent.childIds[0]}/photo`)).body;

  expect(await statusOf(teammate, photoUrl)).toBe(200);
  expect(await statusOf(server.visitor, photoUrl)).toBe(401);
  expect(await statusOf(stranger, `${photoUrl}?invite=${team.inviteCode}`)).toBe(404);
  await coach.delete(`/members/${teammate.memberId}`);
  expect(await statusOf(teammate, photoUrl)).toBe(404);
  await parent.delete(`/members/${parent.childIds[0]}`);
  expect(await statusOf(coach, photoUrl)).toBe(404);
});

test('an invite shows the logo for as long as it is valid', async () => {
  const { team, coach } = await makeTeam(server);
  const stranger = await makeUser(server, 'Sam Stranger');
  const { logoUrl } = (await upload(coach, `/teams/${team.id}/logo`)).body;
  const preview = await stranger.get(`/invites/${team.inviteCode}`);
  expect([await statusOf(stranger, preview.logoUrl), await statusOf(stranger, logoUrl)]).toEqual([200, 404]);
  await coach.post(`/teams/${team.id}/invite`);
  expect(await statusOf(stranger, preview.logoUrl)).toBe(404);
});

test('my photo shows in my teams, and a new picture deletes the one it replaces', async () => {
  const { team, coach } = await makeTeam(server);
  const player = await makePlayer(server, team);
  await upload(player, `/members/${player.memberId}/photo`);
  await upload(player, '/me/photo');
  const { photoUrl } = (await upload(player, '/me/photo')).body;
  await upload(coach, `/teams/${team.id}/logo`);
  await upload(coach, `/teams/${team.id}/logo`);

  expect((await coach.get(`/teams/${team.id}/members`)).items).toMatchObject([
    { photoUrl: null },
    { photoUrl },
  ]);
  expect(await statusOf(coach, photoUrl)).toBe(200);
  expect(await storedImages()).toBe(2);
});

import { limits, type Attachment } from '@turnout/contract';
import { Housekeeping } from '@turnout/server/src/housekeeping/housekeeping';
import { randomBytes, randomUUID } from 'node:crypto';
import { WriteStream } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  apiOf,
  createOrg,
  join,
  signIn,
  type Api,
  type Person,
} from '../support/api';
import {
  byId,
  openGroup,
  refusal,
  removeMember,
  send,
  upload,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';

const megabyte = 2 ** 20;
let server: TestServer;
let admin: Person, ann: Person, bob: Person;

beforeAll(async () => {
  server = await startServer({ MEDIA_QUOTA_MB: '30', LOG_LEVEL: 'silent' });
  const org = await createOrg(server, { members: 2 });
  [admin, ann, bob] = [org.admin, org.members[0]!, org.members[1]!];
});
afterAll(() => server.stop());

const attach = (by: Api, to: { id: string }, attachment: Attachment) =>
  send(by, to, null, { kind: 'file', attachment });

const statusFor = async (person: Api, url: string) =>
  (await person.fetch(url)).status;

const bytesOf = async (person: Api, url: string) =>
  Buffer.from(await (await person.fetch(url)).arrayBuffer());

async function filesOnDisk() {
  const entries = await readdir(server.deployment.dir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'navy' } });

describe('a file', () => {
  test.each(['План 火災 100% #2.pdf', '100%25 done.pdf', "l'été 🚒.pdf"])(
    'named %s keeps its name in the message and the download',
    async name => {
      const group = await openGroup(ann, [bob]);
      const { attachment } = await attach(
        ann,
        group,
        await upload(ann, '%PDF', name, 'application/pdf'),
      );
      expect(attachment).toMatchObject({
        name,
        mime: 'application/pdf',
        sizeBytes: 4,
      });
      const { headers } = await bob.fetch(attachment!.url);
      const [, encoded] = headers.get('content-disposition')!.split("UTF-8''");
      expect(decodeURIComponent(encoded!)).toBe(name);
    },
  );

  test('takes its name from a field ahead of it', async () => {
    const body = new FormData();
    body.append('name', '5" hose.txt');
    body.append('file', new Blob(['x']), 'upload');
    expect((await ann.attempt('uploadMedia', { body })).body.name).toBe(
      '5" hose.txt',
    );
  });

  test('of exactly 25 MB comes back byte for byte, and fills its own organization’s quota only', async () => {
    const { admin: other } = await createOrg(server);
    const bytes = randomBytes(limits.fileBytes);
    const { url } = await upload(other, bytes, 'plan.pdf');
    expect((await bytesOf(other, url)).equals(bytes)).toBe(true);

    const before = await filesOnDisk();
    const more = Buffer.alloc(6 * megabyte);
    await expect(upload(other, more, 'more.pdf')).rejects.toMatchObject(
      refusal(413, 'quota_exceeded'),
    );
    expect(await filesOnDisk()).toBe(before);
    expect(await other.call('getStorage')).toEqual({
      usedBytes: limits.fileBytes,
      quotaBytes: 30 * megabyte,
    });
    await upload(ann, more, 'more.pdf');
  });

  test.each([1, 5 * megabyte])(
    '%i bytes too large gets 413 and leaves nothing',
    async excess => {
      const before = await filesOnDisk();
      await expect(
        upload(ann, Buffer.alloc(limits.fileBytes + excess), 'big.bin'),
      ).rejects.toThrow('413 file_too_large: A file can be at most 25 MB.');
      expect(await filesOnDisk()).toBe(before);
    },
  );

  test('that is cut off leaves nothing', async () => {
    const before = await filesOnDisk();
    const cut = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.accessToken}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    }).on('error', () => {});
    cut.write(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    );
    cut.write(Buffer.alloc(megabyte));
    await expect.poll(filesOnDisk).toBe(before + 1);
    cut.destroy();
    await expect.poll(filesOnDisk).toBe(before);
  });

  test('that meets a full disk gets 507, leaves nothing, and can be sent again', async () => {
    const before = await filesOnDisk();
    const noSpace = Object.assign(new Error('No space left on device'), {
      code: 'ENOSPC',
    });
    const disk = vi
      .spyOn(WriteStream.prototype, '_write')
      .mockImplementation((_chunk, _encoding, done) => done(noSpace));
    const sendPlan = () => upload(ann, Buffer.alloc(megabyte), 'plan.pdf');
    await expect(
      sendPlan().finally(() => disk.mockRestore()),
    ).rejects.toMatchObject(refusal(507, 'storage_full'));
    expect(await filesOnDisk()).toBe(before);
    expect((await sendPlan()).sizeBytes).toBe(megabyte);
  });

  test('that is missing or has too long a name is refused with the cause', async () => {
    for (const body of [{}, new FormData()]) {
      expect(
        (await ann.attempt('uploadMedia', { body })).body.message,
      ).toContain('the field "file"');
    }
    await expect(upload(ann, 'x', 'n'.repeat(256))).rejects.toThrow(
      'at most 255 characters',
    );
  });

  test.each(['text/html', 'image/svg+xml'])(
    'of type %s is never served as a page',
    async mime => {
      const { url } = await upload(
        ann,
        '<script>alert(1)</script>',
        'page',
        mime,
      );
      expect(Object.fromEntries((await ann.fetch(url)).headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment/),
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      });
    },
  );
});

describe('access', () => {
  test('is for the uploader, and then for those who see its message', async () => {
    const group = await openGroup(admin, [ann]);
    const file = await upload(
      admin,
      await canvas(40, 30).jpeg().toBuffer(),
      'scene.jpg',
      'image/jpeg',
    );
    const statuses = async (person: Api) => [
      await statusFor(person, file.url),
      await statusFor(person, `${file.url}/thumbnail`),
    ];
    expect(await statuses(admin)).toEqual([200, 200]);
    expect(await statuses(ann)).toEqual([404, 404]);

    await attach(admin, group, file);
    expect(await statuses(ann)).toEqual([200, 200]);

    const lateGuest = await join(admin, await signIn(server), {
      role: 'guest',
      conversationId: group.id,
    });
    await ann.call('leaveGroup', byId(group));
    for (const outsider of [ann, bob, lateGuest, await signIn(server)]) {
      expect(await statuses(outsider)).toEqual([404, 404]);
    }
    expect(await statuses(apiOf(server))).toEqual([401, 401]);
  });

  test('ends for an uploader who is removed', async () => {
    const leaver = await join(admin, await signIn(server));
    const { url } = await upload(leaver, 'x', 'notes.txt');
    await removeMember(admin, leaver);
    expect(await statusFor(leaver, url)).toBe(404);
  });

  test('is needed to attach a file, which is described as it was stored', async () => {
    const file = await upload(ann, 'MZ', 'tool.exe');
    const disguised = {
      url: file.url,
      name: 'plan.pdf',
      mime: 'application/pdf',
      sizeBytes: 9,
    };
    const [shared, onward] = [
      await openGroup(ann, [bob]),
      await openGroup(bob, []),
    ];
    const unknown = refusal(400, 'attachment_unknown');
    await expect(attach(bob, onward, file)).rejects.toMatchObject(unknown);
    await expect(
      attach(ann, shared, { ...file, url: '/health' }),
    ).rejects.toMatchObject(unknown);

    expect((await attach(ann, shared, disguised)).attachment).toEqual(file);
    expect((await attach(bob, onward, file)).attachment).toEqual(file);
  });
});

describe('a thumbnail', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'of EXIF orientation %i is upright, small and bare, and the photo is untouched',
    async orientation => {
      const photo = await sharp(randomBytes(32 * 24 * 3), {
        raw: { width: 32, height: 24, channels: 3 },
      })
        .resize(640, 480)
        .withMetadata({ orientation })
        .withExifMerge({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 41/1' },
        })
        .jpeg()
        .toBuffer();
      const { url } = await upload(ann, photo, 'scene.jpg', 'image/jpeg');
      const thumbnail = await bytesOf(ann, `${url}/thumbnail`);
      const { width, height, exif } = await sharp(thumbnail).metadata();

      expect([width, height]).toEqual(orientation < 5 ? [96, 72] : [72, 96]);
      expect(exif).toBeUndefined();
      expect(thumbnail.length).toBeLessThan(3000);
      expect((await bytesOf(ann, url)).equals(photo)).toBe(true);
    },
  );

  test.each([
    [
      'a huge image',
      () => canvas(4200, 4200).png({ compressionLevel: 1 }).toBuffer(),
    ],
    [
      'a drawing',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['noise', () => 'not a picture'],
  ])('is not made of %s, which is still stored', async (_, make) => {
    const { url } = await upload(ann, await make(), 'photo.png', 'image/png');
    expect(await statusFor(ann, `${url}/thumbnail`)).toBe(404);
    expect(await statusFor(ann, url)).toBe(200);
  });
});

test('uploads that no message took within a day are removed, with what a killed server left', async () => {
  const { admin: owner } = await createOrg(server);
  const [orphan, taken] = [
    await upload(owner, '1', 'orphan'),
    await upload(owner, '22', 'taken'),
  ];
  await attach(owner, await openGroup(owner, []), taken);
  await server.database.query(
    "update media set created_at = now() - interval '25 hours' where org_id = $1",
    [owner.orgId],
  );
  const fresh = await upload(owner, '4444', 'fresh');
  const partial = `${server.env.MEDIA_DIR}/incoming/${randomUUID()}`;
  await writeFile(partial, 'half');
  await utimes(partial, 0, 0);

  const before = await filesOnDisk();
  await server.app.get(Housekeeping).run();
  expect(await filesOnDisk()).toBe(before - 2);
  expect(
    await Promise.all(
      [orphan, taken, fresh].map(({ url }) => statusFor(owner, url)),
    ),
  ).toEqual([404, 200, 200]);
  expect((await owner.call('getStorage')).usedBytes).toBe(6);
});

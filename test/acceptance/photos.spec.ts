import sharp from 'sharp';
import type { Person } from '../support/api';
import { send, upload } from '../support/comms';
import { button, expect, messagesWith, test } from './support';
import {
  createGroup,
  createPhoto,
  getImageWidth,
  sendAttachment,
  waitUntilLive,
} from './support/conversation';

/** A GPS-tagged photo that, once upright, is 2000 × 1000 with a black top left quadrant. */
async function createCameraPhoto(orientation: number) {
  const upright = await sharp({
    create: { width: 1000, height: 500, channels: 3, background: 'black' },
  })
    .extend({ right: 1000, bottom: 500, background: 'white' })
    .jpeg()
    .toBuffer();
  // Each orientation is its own inverse, except the quarter turns 6 and 8.
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(upright)
    .withMetadata({ orientation: inverse })
    .toBuffer();
  const sensorImage = await sharp(tagged).autoOrient().toBuffer();
  const buffer = await sharp(sensorImage)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '41/1 52/1 41/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '87/1 37/1 47/1',
      },
    })
    .toBuffer();
  return { name: 'scene.jpg', mimeType: 'image/jpeg', buffer };
}

async function describePhoto(bytes: Buffer) {
  const { width, height, exif } = await sharp(bytes).metadata();
  const quadrants = await sharp(bytes)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  return {
    width,
    height,
    exif,
    blackQuadrants: [...quadrants].map(level => level < 128),
  };
}

const downloadBytes = async (person: Person, url: string) =>
  Buffer.from(await (await person.fetch(url)).arrayBuffer());

async function sendPhotoByApi(
  person: Person,
  group: { id: string },
  caption: string,
) {
  const { buffer, name, mimeType } = await createPhoto(1600, 1200);
  const attachment = await upload(person, buffer, name, mimeType);
  await send(person, group, caption, { kind: 'photo', attachment });
}

test('a photo in any EXIF orientation arrives upright, at 1600 px and without metadata', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path, listMessages } = await createGroup(server);
  const phone = await openPhone(member, { path });
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];

  for (const orientation of orientations) {
    await sendAttachment(
      phone,
      'Choose a photo',
      await createCameraPhoto(orientation),
      `Orientation ${orientation}`,
    );
  }

  await expect.poll(listMessages).toHaveLength(orientations.length);
  for (const { text, attachment } of await listMessages()) {
    const bytes = await downloadBytes(admin, attachment!.url);
    expect(await describePhoto(bytes), text!).toEqual({
      width: 1600,
      height: 800,
      exif: undefined,
      blackQuadrants: [true, false, false, false],
    });
  }
});

test('a photo sent as a file keeps its bytes', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path, listMessages } = await createGroup(server);
  const photo = await createCameraPhoto(6);

  await sendAttachment(await openPhone(member, { path }), 'File', photo);

  await expect.poll(listMessages).toHaveLength(1);
  const [message] = await listMessages();
  const bytes = await downloadBytes(admin, message!.attachment!.url);
  expect(bytes.equals(photo.buffer)).toBe(true);
});

test('tapping a photo opens it full screen with its caption', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendPhotoByApi(admin, group, 'Roof, side C');
  const { page } = await openPhone(member, { path });
  await expect.poll(() => getImageWidth(page.getByRole('article'))).toBe(1600);

  await button(page, 'View photo').click();

  const viewer = page.getByRole('dialog', { name: 'Photo' });
  await expect(viewer).toContainText('Roof, side C');
  await expect.poll(() => getImageWidth(viewer)).toBe(1600);
});

test('on a metered network a photo is a thumbnail until it is tapped', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path, network: 'metered' });
  await waitUntilLive(page);
  const message = messagesWith(page, 'Roof');

  await sendPhotoByApi(admin, group, 'Roof');
  await expect.poll(() => getImageWidth(message)).toBe(96);

  await button(page, /^Download photo/).click();
  await expect.poll(() => getImageWidth(message)).toBe(1600);
});

test('on a constrained network nothing of a photo is requested until it is tapped', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path, network: 'constrained' });
  await waitUntilLive(page);
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  const countMediaRequests = () =>
    requestUrls.filter(url => url.includes('/media/')).length;

  await sendPhotoByApi(admin, group, 'Roof');
  await button(page, /^Download photo/).hover();
  expect(countMediaRequests()).toBe(0);

  await button(page, /^Download photo/).click();
  await expect.poll(() => getImageWidth(messagesWith(page, 'Roof'))).toBe(1600);
  expect(countMediaRequests()).toBe(1);
});

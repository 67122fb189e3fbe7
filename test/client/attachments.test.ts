import { randomBytes } from 'node:crypto';
import { WriteStream } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createOrg } from '../support/api';
import { byId, openGroup, textsIn } from '../support/comms';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

// The server logs the simulated full disk as an error.
const fixture = setUpServerFixture({ LOG_LEVEL: 'silent' });

async function createSender() {
  const { admin } = await createOrg(fixture.server);
  const group = await openGroup(admin, []);
  const phone = await fixture.createPhone(admin);
  const bytes = randomBytes(500_000);
  const file = {
    uri: URL.createObjectURL(new Blob([bytes])),
    name: 'plan.pdf',
    mime: 'application/pdf',
    sizeBytes: bytes.length,
  };

  return {
    phone,
    group,
    file,
    listTexts: () => textsIn(admin, group),
    sendFile: () =>
      phone.client.messages.sendFile(group.id, 'file', file, 'The plan'),
    async expectFileDelivered() {
      await expect.poll(() => textsIn(admin, group)).toEqual(['The plan']);
      const { messages } = await admin.call('listMessages', byId(group));
      const response = await admin.fetch(messages[0].attachment.url);
      expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(
        true,
      );
    },
  };
}

/** Replaces the server's disk writes with `handleWrite`, which receives the write's callback. */
function mockDiskWrites(handleWrite) {
  const mock = vi
    .spyOn(WriteStream.prototype, '_write')
    .mockImplementation((_chunk, _encoding, callback) => handleWrite(callback));
  onTestFinished(() => mock.mockRestore());
  return mock;
}

/** Each write stays pending until the test finishes. */
function stallDiskWrites() {
  const callbacks = [];
  const mock = mockDiskWrites(callback => callbacks.push(callback));
  onTestFinished(() => {
    // Restored first, so that the writes after a released one are not stalled.
    mock.mockRestore();
    callbacks.forEach(callback => callback());
  });
  return mock;
}

describe('an attachment', () => {
  test('stays queued while the server’s disk is full, and is then delivered', async () => {
    const { phone, sendFile, expectFileDelivered } = await createSender();
    const diskFullError = Object.assign(new Error('No space left on device'), {
      code: 'ENOSPC',
    });
    const diskWrites = mockDiskWrites(callback => callback(diskFullError));

    await sendFile();
    await expect
      .poll(() => phone.getState('outbox').items)
      .toMatchObject([
        { state: 'queued', failure: { reason: 'storage_full' } },
      ]);

    diskWrites.mockRestore();
    await expectFileDelivered();
  });

  test('is delivered whole after its upload is cut off partway', async () => {
    const { phone, sendFile, expectFileDelivered } = await createSender();
    const diskWrites = stallDiskWrites();
    await sendFile();
    await expect.poll(() => diskWrites).toHaveBeenCalled();

    phone.proxy.cutConnections();
    diskWrites.mockRestore();

    await expectFileDelivered();
  });

  test('does not delay a later text while it uploads', async () => {
    const { phone, group, sendFile, listTexts } = await createSender();
    const diskWrites = stallDiskWrites();
    await sendFile();
    await expect.poll(() => diskWrites).toHaveBeenCalled();

    await phone.client.messages.sendText(group.id, 'Evacuate');

    await expect.poll(listTexts).toEqual(['Evacuate']);
  });

  test('is sent after a relaunch although the original file is gone', async () => {
    const { phone, file, sendFile, expectFileDelivered } = await createSender();
    phone.setNetwork({ connected: false });
    await sendFile();
    URL.revokeObjectURL(file.uri);

    await relaunchPhone(phone);

    await expectFileDelivered();
  });

  test('is rejected, with nothing queued, when the device cannot store its copy', async () => {
    const { phone, sendFile } = await createSender();
    vi.spyOn(phone.client.device.files, 'keep').mockRejectedValue(
      new Error('ENOSPC'),
    );

    await expect(sendFile()).rejects.toMatchObject({ reason: 'device_full' });

    expect(phone.getState('outbox').items).toEqual([]);
  });
});

import { createHeadlessPhone } from '@turnout/dev/src/headless';
import { createMemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
// Written by a released version. A change of format needs a migration, not an edit here.
import storageV1 from './support/storage-v1.json';

describe('a phone that starts offline on version 1 storage', () => {
  let phone;
  const getState = storeName => phone.client.stores[storeName].getState();

  beforeAll(async () => {
    const disk = createMemoryDisk();
    await disk.keystore.write(storageV1.keystore);
    for (const [key, value] of Object.entries(storageV1.entries)) {
      disk.entries.set(key, value);
    }
    phone = createHeadlessPhone('http://turnout.invalid', { disk });
    phone.setNetwork({ connected: false });
    await phone.client.start();
  });
  afterAll(() => phone.client.stop());

  test('is still signed in', () => {
    expect(getState('session')).toMatchObject({
      user: { callsign: 'CMD' },
      memberships: [{ orgName: 'Lakeside County' }],
    });
  });

  test('keeps its outbox in order', () => {
    expect(getState('outbox').items).toMatchObject([
      { state: 'queued', payload: { text: 'Hold position' } },
      { state: 'queued', payload: { text: 'Evacuate', critical: true } },
      { state: 'queued', file: { name: 'plan.pdf' } },
      { state: 'queued', payload: { onDuty: true } },
    ]);
  });

  test('keeps its draft', () => {
    expect(Object.values(getState('drafts').byId)).toEqual(['Second alarm']);
  });

  test('keeps its cached messages', () => {
    expect(Object.values(getState('threads').byId)).toMatchObject([
      { messages: [{ text: 'On scene' }] },
    ]);
  });
});

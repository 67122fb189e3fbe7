import type { FixReport } from '@turnout/contract';
import { randomUUID } from 'node:crypto';
import type { Api } from './api';

export const fixAt = (lat: number, more: Partial<FixReport> = {}) => ({
  lat,
  lng: -87.6298,
  accuracyM: 5,
  headingDeg: null,
  speedMps: null,
  recordedAt: new Date().toISOString(),
  ...more,
});

export const report = (unit: Api, lat: number, more?: Partial<FixReport>) =>
  unit.call('reportFix', { body: fixAt(lat, more) });

export const setDuty = (unit: Api, onDuty: boolean, sharing = true) =>
  unit.call('setDuty', { body: { onDuty, sharing } });

export const unitsOf = async (viewer: Api) =>
  (await viewer.call('listUnits')).units;

export const say = (
  sender: Api,
  conversationId: string,
  text: string,
  kind: 'text' | 'alert' = 'text',
) =>
  sender.call('sendMessage', {
    body: { clientId: randomUUID(), conversationId, kind, text },
  });

export async function alertEveryone(admin: Api, text: string) {
  const { id } = await admin.call('openConversation', {
    body: { type: 'broadcast' },
  });
  return say(admin, id, text, 'alert');
}

export const openGroup = (creator: Api, ...others: { userId: string }[]) =>
  creator.call('openConversation', {
    body: {
      type: 'group',
      title: 'Sector 4',
      memberIds: others.map(({ userId }) => userId),
    },
  });

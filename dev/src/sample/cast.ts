import { createHeadlessPhone, type HeadlessPhone } from '../headless';
import type { Inbox } from '../inbox';
import type { SamplePerson } from './people';

export interface Actor extends HeadlessPhone {
  person: SamplePerson;
  readonly userId: string;
}

/** Everyone in the sample, each with a simulated phone. */
export interface Cast {
  all: Actor[];
  named(callsign: string): Actor;
}

export function createCast(serverUrl: string, people: SamplePerson[]): Cast {
  const all = people.map((person): Actor => {
    const phone = createHeadlessPhone(serverUrl);
    return {
      ...phone,
      person,
      get userId() {
        return phone.client.stores.session.getState().user!.id;
      },
    };
  });
  return {
    all,
    named: callsign => all.find(({ person }) => person.callsign === callsign)!,
  };
}

export async function signIn(
  { client, person: { identifier } }: Actor,
  inbox: Inbox,
): Promise<void> {
  const { api, session, device } = client;
  await client.start();
  await session.requestCode(identifier);
  await session.signIn(identifier, await inbox.takeCode(identifier));

  const { devices } = await api.listDevices();
  const leftByEarlierRuns = devices.filter(
    ({ name, current }) => name === device.name && !current,
  );
  for (const { id } of leftByEarlierRuns) {
    await api.signOutDevice({ params: { id } });
  }
}

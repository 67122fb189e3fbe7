import { createHeadlessPhone, type HeadlessPhone } from '../headless';
import type { Inbox } from '../inbox';
import type { SamplePerson } from './people';

export interface Actor extends HeadlessPhone {
  person: SamplePerson;
  userId: string;
}

/** Everyone in the sample, signed in on a simulated phone. */
export interface Cast {
  all: Actor[];
  named(callsign: string): Actor;
}

async function signIn(
  serverUrl: string,
  inbox: Inbox,
  person: SamplePerson,
): Promise<Actor> {
  const phone = createHeadlessPhone(serverUrl);
  const { api, session, device, start } = phone.client;
  await start();
  await session.requestCode(person.identifier);
  await session.signIn(
    person.identifier,
    await inbox.takeCode(person.identifier),
  );

  const { devices } = await api.listDevices();
  const leftByEarlierRuns = devices.filter(
    ({ name, current }) => name === device.name && !current,
  );
  for (const { id } of leftByEarlierRuns) {
    await api.signOutDevice({ params: { id } });
  }
  return {
    ...phone,
    person,
    userId: phone.client.stores.session.getState().user!.id,
  };
}

export async function signInCast(
  serverUrl: string,
  inbox: Inbox,
  people: SamplePerson[],
): Promise<Cast> {
  const all = await Promise.all(
    people.map(person => signIn(serverUrl, inbox, person)),
  );
  return {
    all,
    named: callsign => all.find(({ person }) => person.callsign === callsign)!,
  };
}

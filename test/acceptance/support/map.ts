import { expect, type Locator, type Page } from '@playwright/test';
import type { FixReport, Point, UnitStatus } from '@turnout/contract';
import { downtown } from '@turnout/dev/src/standIns/phoneState';
import { escapeRegExp } from 'es-toolkit';
import { createOrg, join, signIn, type Person } from '../../support/api';

const agencyColors = { Fire: '#DC2626', Police: '#2563EB' };

export interface UnitOptions {
  callsign: string;
  name?: string;
  agency?: keyof typeof agencyColors;
  status?: UnitStatus;
  /** Omitted for a unit that does not share its location. */
  fix?: Point & Partial<FixReport>;
}

/** The point at this offset from where a test phone starts. */
export const offsetKm = (northKm: number, eastKm: number): Point => ({
  lat: downtown.lat + northKm / 111.195,
  lng: downtown.lng + eastKm / 82.79,
});

export const reportFix = (unit: Person, fix: Point & Partial<FixReport>) =>
  unit.call('reportFix', {
    body: { accuracyM: 10, recordedAt: new Date().toISOString(), ...fix },
  });

export const fetchUnits = async (viewer: Person) =>
  (await viewer.call('listUnits')).units;

/** An organization with the agencies Fire and Police, an off-duty admin and member, and these units on duty. */
export async function createOrgWithUnits(
  server: Parameters<typeof createOrg>[0],
  unitOptions: UnitOptions[],
) {
  const { admin, members } = await createOrg(server, { members: 1 });
  const agencies = await Promise.all(
    Object.entries(agencyColors).map(([name, color]) =>
      admin.call('createAgency', { body: { name, color } }),
    ),
  );

  async function createUnit({
    callsign,
    name,
    agency,
    status,
    fix,
  }: UnitOptions) {
    const unit = await join(
      admin,
      await signIn(server, { callsign, name: name ?? 'Alex Reed' }),
    );
    const agencyId = agencies.find(it => it.name === agency)?.id ?? null;
    await unit.call('updateMe', { body: { agencyId } });
    await unit.call('setDuty', { body: { onDuty: true, sharing: !!fix } });
    if (status) {
      await unit.call('setStatus', { body: { status } });
    }
    if (fix) {
      await reportFix(unit, fix);
    }
    return unit;
  }

  const units = await Promise.all(unitOptions.map(createUnit));
  return { admin, member: members[0]!, units };
}

const getRegion = (page: Page, name: string) =>
  page.getByRole('region', { name, exact: true });

const getUnitButton = (parent: Locator, callsign: string) =>
  parent.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(callsign)}(,|$)`),
  });

export const getMap = (page: Page) => getRegion(page, 'Unit map');

export const getUnitList = (page: Page) => getRegion(page, 'Units');

/** `name` is a callsign, "Pin", or a cluster's "3 units". */
export const getMarker = (page: Page, name: string) =>
  getUnitButton(getMap(page), name);

export const getUnitRow = (page: Page, callsign: string) =>
  getUnitButton(getUnitList(page), callsign);

export const getUnitCard = (page: Page, callsign: string) =>
  getRegion(page, `Unit ${callsign}`);

export const getPinCard = (page: Page) => getRegion(page, 'Pin');

export const getUnitSearch = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search units or coordinates' });

/** Top to bottom. The list recycles its rows, so DOM order is not display order. */
export function expectListedCallsigns(page: Page, expected: string[]) {
  const readCallsigns = () =>
    getUnitList(page)
      .getByRole('button')
      .evaluateAll(rows =>
        rows
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map(row => row.ariaLabel!.split(',')[0]),
      );
  return expect.poll(readCallsigns).toEqual(expected);
}

export async function getCentre(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Expects a unit's marker in the middle of the area between the search box and its card. */
export async function expectCentredOn(page: Page, callsign: string) {
  async function measureOffsetPx() {
    const marker = await getCentre(getMarker(page, callsign));
    const search = (await getUnitSearch(page).boundingBox())!;
    const card = (await getUnitCard(page, callsign).boundingBox())!;
    const middleY = (search.y + search.height + card.y) / 2;
    return Math.hypot(marker.x - (card.x + card.width / 2), marker.y - middleY);
  }
  await expect.poll(measureOffsetPx).toBeLessThan(16);
}

export async function dragBy(locator: Locator, dx: number, dy: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y } = await getCentre(locator);
  await mouse.down();
  await mouse.move(x + dx, y + dy, { steps: 20 });
  await mouse.up();
}

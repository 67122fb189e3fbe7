import { button, expect, field, tab, test } from './support';
import {
  createOrgWithUnits,
  dragBy,
  expectCentredOn,
  expectListedCallsigns,
  getCentre,
  getMap,
  getMarker,
  getPinCard,
  getUnitCard,
  getUnitList,
  getUnitRow,
  getUnitSearch,
  offsetKm,
  reportFix,
} from './support/map';

const engine = {
  callsign: 'E-12',
  name: 'José Álvarez',
  agency: 'Fire',
  fix: offsetKm(2, 0),
};
const patrol = { callsign: 'P-7', agency: 'Police', fix: offsetKm(0, -1) };

/** Opens the map as an off-duty member. */
const mapTest = test.extend({
  async openMap({ openPhone, server }, provide) {
    await provide(async (unitOptions = [engine, patrol]) => {
      const { member, units } = await createOrgWithUnits(server, unitOptions);
      const phone = await openPhone(member);
      await getMap(phone.page).getByRole('button').first().waitFor();
      return { phone, page: phone.page, units };
    });
  },
});

test.describe('markers', () => {
  mapTest(
    'a cached fix shows as 20 minutes old and stale',
    async ({ openMap }) => {
      const recordedAt = new Date(Date.now() - 20 * 60_000).toISOString();
      const { page } = await openMap([
        { ...engine, fix: { ...engine.fix, recordedAt } },
      ]);
      await expect(getMarker(page, 'E-12')).toHaveAccessibleName(
        'E-12, Fire, Available, Stale, updated 20m',
      );
    },
  );

  mapTest(
    'after an offline relaunch, the clock alone greys a marker and then hides it',
    async ({ openMap }) => {
      const { phone, page } = await openMap([engine]);
      await phone.set({ network: 'airplane' });
      // Resolves once the cache is written.
      await page.evaluate(() => window.client.stop());
      await phone.closeApp();
      await page.clock.install();
      await phone.openApp();
      const marker = getMarker(page, 'E-12');
      await expect(marker).toHaveAccessibleName(/Available, updated/);

      await page.clock.fastForward('06:00');
      await expect(marker).toHaveAccessibleName(/Stale, updated [67]m/);

      await page.clock.fastForward('55:00');
      await expect(marker).toHaveCount(0);
      await expect(getUnitRow(page, 'E-12')).toContainText(
        'No fix for over an hour',
      );
    },
  );

  mapTest(
    "ages are right when the viewer's clock is two hours ahead",
    async ({ openMap }) => {
      const { phone, page } = await openMap([engine]);
      await phone.closeApp();
      await page.clock.install({ time: Date.now() + 2 * 3600_000 });
      await phone.openApp();
      await expect(getMarker(page, 'E-12')).toHaveAccessibleName(
        /Available, updated (now|30s|1m)/,
      );
    },
  );

  mapTest(
    "a fix moves its unit's marker and touches no other",
    async ({ openMap }) => {
      // At this age the label changes only once a minute.
      const recordedAt = new Date(Date.now() - 60_000).toISOString();
      const { page, units } = await openMap([
        engine,
        { ...patrol, fix: { ...patrol.fix, recordedAt } },
      ]);
      const otherMarker = getMarker(page, 'P-7');
      await otherMarker.click({ trial: true });
      const mutations = await otherMarker.evaluateHandle(element => {
        const records = [];
        new MutationObserver(batch => records.push(...batch)).observe(element, {
          attributes: true,
          childList: true,
          characterData: true,
          subtree: true,
        });
        return records;
      });
      const getEngineY = async () =>
        (await getCentre(getMarker(page, 'E-12'))).y;
      const initialY = await getEngineY();

      await reportFix(units[0], offsetKm(1, 0));

      await expect.poll(getEngineY).toBeGreaterThan(initialY + 50);
      expect(await mutations.evaluate(records => records.length)).toBe(0);
    },
  );

  mapTest('tapping a cluster zooms in until it splits', async ({ openMap }) => {
    const { page } = await openMap([
      engine,
      patrol,
      { callsign: 'T-2', fix: offsetKm(2, 0.1) },
    ]);
    await getMarker(page, '2 units').click();
    await expect(getMarker(page, 'E-12')).toBeInViewport();
    await expect(getMarker(page, 'T-2')).toBeInViewport();
  });

  mapTest(
    'tapping a cluster of units at one spot lists them to pick from',
    async ({ openMap }) => {
      const { page } = await openMap([engine, { ...patrol, fix: engine.fix }]);
      await getMarker(page, '2 units').click();
      await page
        .getByRole('dialog', { name: '2 units here' })
        .getByRole('button', { name: 'P-7' })
        .click();
      await expect(getUnitCard(page, 'P-7')).toBeVisible();
    },
  );

  mapTest(
    'a mayday is marked on the map despite a filter, until it is cleared',
    async ({ openMap }) => {
      const { page, units } = await openMap();
      await page.getByRole('checkbox', { name: 'Police' }).click();

      const { id } = await units[0].call('raiseMayday', {
        body: { clientId: crypto.randomUUID() },
      });
      await expect(getMarker(page, 'E-12')).toContainText('MAYDAY E-12');
      await expect(page.getByText('Mayday: E-12')).toBeVisible();

      await units[0].call('endAlert', { body: { alertId: id } });
      await expect(getMarker(page, 'E-12')).toHaveCount(0);
    },
  );
});

test.describe('camera', () => {
  mapTest(
    'the first view fits units on both sides of the antimeridian',
    async ({ openMap }) => {
      const { page } = await openMap([
        { ...engine, fix: { lat: 52, lng: 179.999 } },
        { ...patrol, fix: { lat: 52, lng: -179.999 } },
      ]);
      await expect(getMarker(page, 'E-12')).toBeInViewport();
      await expect(getMarker(page, 'P-7')).toBeInViewport();
    },
  );

  mapTest('it follows the selected unit', async ({ openMap }) => {
    const { page, units } = await openMap();
    await getMarker(page, 'E-12').click();
    await reportFix(units[0], { lat: 41.9, lng: -87.64 });
    await expect(getUnitCard(page, 'E-12')).toContainText(
      '41.90000, -87.64000',
    );
    await expectCentredOn(page, 'E-12');
  });

  mapTest('it stops following once the user pans', async ({ openMap }) => {
    const { page, units } = await openMap();
    const marker = getMarker(page, 'E-12');
    await marker.click();
    await expectCentredOn(page, 'E-12');
    await marker.click({ trial: true });
    const centre = await getCentre(marker);
    const getOffsetX = async () => (await getCentre(marker)).x - centre.x;
    await getMap(page).locator('.leaflet-container').press('ArrowLeft');
    await expect.poll(getOffsetX).toBeGreaterThan(70);

    await reportFix(units[0], offsetKm(2, 0.2));

    await expect.poll(getOffsetX).toBeGreaterThan(120);
    await marker.click({ trial: true });
    expect(await getOffsetX()).toBeGreaterThan(120);
  });

  mapTest(
    '"Center on me" takes one fix off duty, and "Fit all units" returns',
    async ({ openMap }) => {
      const { phone, page } = await openMap();
      await button(page, 'Center on me').click();
      await expect(getMarker(page, 'Your position')).toBeInViewport();
      await expect(getMarker(page, 'P-7')).not.toBeInViewport();
      expect(await phone.get('locating')).toBe(false);

      await button(page, 'Fit all units').click();
      await expect(getMarker(page, 'P-7')).toBeInViewport();
    },
  );
});

test.describe('drawer', () => {
  mapTest(
    'dragging its handle expands and collapses it',
    async ({ openMap }) => {
      const { page } = await openMap();
      const handle = page.getByRole('heading', { name: '2 units on duty' });
      const getHandleY = async () => (await getCentre(handle)).y;

      await dragBy(handle, 0, -380);
      await expect(button(page, 'Lower the unit list')).toBeVisible();
      await expect.poll(getHandleY).toBeLessThan(220);

      await dragBy(handle, 0, 560);
      await expect(getUnitRow(page, 'E-12')).not.toBeInViewport({ ratio: 0.2 });
    },
  );

  mapTest(
    'it sorts nearest first once the user is located',
    async ({ openMap }) => {
      const { page } = await openMap([engine, patrol, { callsign: 'A-1' }]);
      await expectListedCallsigns(page, ['A-1', 'E-12', 'P-7']);
      await button(page, 'Sort nearest first').click();
      await expectListedCallsigns(page, ['P-7', 'E-12', 'A-1']);
    },
  );

  mapTest(
    'a unit with no marker stays listed with the reason',
    async ({ openMap }) => {
      const { page } = await openMap([engine, { callsign: 'A-1' }]);
      await expect(getUnitRow(page, 'A-1')).toContainText(
        'Location not shared',
      );
    },
  );

  mapTest(
    'it keeps its scroll offset while a card is open',
    async ({ openMap }) => {
      const others = ['F-1', 'F-2', 'F-3', 'F-4'].map(callsign => ({
        callsign,
      }));
      const { page } = await openMap([engine, ...others, patrol]);
      await getUnitList(page).hover();
      await page.mouse.wheel(0, 400);
      await expect(getUnitRow(page, 'P-7')).toBeInViewport();
      await getUnitRow(page, 'P-7').click();
      await button(page, 'Close').click();
      await expect(getUnitRow(page, 'P-7')).toBeInViewport();
    },
  );
});

test.describe('search', () => {
  mapTest('it ignores case, accents and punctuation', async ({ openMap }) => {
    const { page } = await openMap();
    for (const [query, callsign] of [
      ['e12', 'E-12'],
      ['p 7', 'P-7'],
      ['jose', 'E-12'],
    ]) {
      await getUnitSearch(page).fill(query);
      await expectListedCallsigns(page, [callsign]);
    }
  });

  mapTest(
    'typed coordinates are echoed and open as a pin',
    async ({ openMap }) => {
      const { page } = await openMap();
      await getUnitSearch(page).fill('16tdm47743643');
      await page.getByText('Read as USNG: 16T DM 4774 3643').click();
      await expect(getPinCard(page)).toContainText('41.87811, -87.62976');
      await expect(getMarker(page, 'Pin')).toBeInViewport();
    },
  );

  mapTest(
    'an impossible coordinate is refused with its cause',
    async ({ openMap }) => {
      const { page } = await openMap();
      await getUnitSearch(page).fill('18TUJ23480647');
      await expect(page.getByRole('alert')).toContainText(
        'not in that latitude band',
      );
    },
  );
});

test.describe('unit card', () => {
  mapTest(
    'it shows the accuracy, and the distance and bearing from the user',
    async ({ openMap }) => {
      const { page } = await openMap();
      await getUnitRow(page, 'E-12').click();
      const card = getUnitCard(page, 'E-12');
      await card.getByText('Measure').click();
      await expect(card).toContainText(/± 33 ft.*1\.2 mi.*N 0°/);
    },
  );

  mapTest(
    'it copies the coordinates in the chosen format',
    async ({ openMap }) => {
      const { page } = await openMap();
      await tab(page, 'Settings').click();
      await page.getByRole('button', { name: 'Coordinates' }).click();
      await page.getByRole('radio', { name: 'USNG' }).click();
      await tab(page, 'Map').click();
      await getUnitRow(page, 'E-12').click();
      await button(page, /^Copy coordinates/).click();
      await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toMatch(/^16T DM 4775\d 384\d\d$/);
    },
  );

  mapTest('Message opens the direct conversation', async ({ openMap }) => {
    const { page } = await openMap();
    await getUnitRow(page, 'E-12').click();
    await button(page, 'Message').click();
    await expect(field(page, 'Message')).toBeVisible();
    await expect(
      page.getByRole('heading', { name: /E-12|José Álvarez/ }),
    ).toBeVisible();
  });
});

mapTest(
  'the map, its list and a card pass the accessibility checks',
  async ({ openMap }) => {
    const { phone, page } = await openMap();
    await phone.expectAccessible();
    await getUnitRow(page, 'E-12').click();
    await expect(getUnitCard(page, 'E-12')).toBeVisible();
    await phone.expectAccessible();
  },
);

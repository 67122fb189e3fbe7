import type { Point } from '@turnout/contract';
import type { Unsubscribe } from '@turnout/mobile/src/device/unsubscribe';
import { metresBetween } from '@turnout/mobile/src/utils/distance';
import { maxBy } from 'es-toolkit';
import type { Cast } from './cast';
import { drive } from './drive';
import { units } from './people';
import { incident } from './script';
import { streetsAround } from './streets';

const tickSec = 2;
const districtRadiusM = 2600;
const staleForMs = 12 * 60_000;

const speedsMps = {
  available: 7,
  en_route: 13,
  on_scene: 0,
  out_of_service: 0,
};

const cornersAtTheScene: Point[] = [
  incident,
  { lat: 41.88672, lng: -87.64757 },
  { lat: 41.88571, lng: -87.64432 },
  { lat: 41.88435, lng: -87.64869 },
];

/** Gives every unit's receiver a fix now and at each tick. */
export function startPatrols(cast: Cast): Unsubscribe {
  const streets = streetsAround(incident, districtRadiusM);
  const corners = [...cornersAtTheScene];
  const taken: Point[] = [incident];

  function loneliestStreet() {
    const street = maxBy(streets, ([start]) =>
      Math.min(...taken.map(other => metresBetween(start!, other))),
    )!;
    taken.push(street[0]!);
    return street;
  }

  const moves = units.map(({ callsign, status, trouble }) => {
    const { moveTo } = cast.named(callsign);
    const speedMps = speedsMps[status];
    if (speedMps > 0) {
      const route = drive(loneliestStreet(), speedMps * tickSec);
      return () => moveTo({ ...route.next().value, speedMps });
    }
    const spot =
      status === 'on_scene' ? corners.shift()! : loneliestStreet()[0]!;
    const ageMs = trouble === 'stale_fix' ? staleForMs : 0;
    return () => moveTo({ ...spot, at: Date.now() - ageMs });
  });

  const tick = () => moves.forEach(move => move());
  tick();
  const ticking = setInterval(tick, tickSec * 1000);
  return () => clearInterval(ticking);
}

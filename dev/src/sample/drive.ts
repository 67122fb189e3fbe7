import type { Point } from '@turnout/contract';
import {
  bearingBetween,
  metresBetween,
} from '@turnout/mobile/src/utils/distance';
import type { Street } from './streets';

/** Goes up and down a street for ever, `stepM` at a time. */
export function* drive(
  street: Street,
  stepM: number,
): Generator<Point & { headingDeg: number }, never> {
  let alongM = 0;
  for (let way = street; ; way = way.toReversed()) {
    for (const [index, to] of way.slice(1).entries()) {
      const from = way[index]!;
      const lengthM = metresBetween(from, to);
      for (; alongM < lengthM; alongM += stepM) {
        const share = alongM / lengthM;
        yield {
          lat: from.lat + (to.lat - from.lat) * share,
          lng: from.lng + (to.lng - from.lng) * share,
          headingDeg: bearingBetween(from, to),
        };
      }
      alongM -= lengthM;
    }
  }
}

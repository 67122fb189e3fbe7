import type { Reader, Writer } from 'protobufjs/minimal.js';
import type { UnitFix } from '../records/duty';

// A hundred-thousandth of a degree is about a metre.
const perDegree = 1e5;
const headingStepDeg = 3;
const speedStepMps = 0.5;

const pack = (value: number | null, step: number) =>
  value === null ? 0 : Math.round(value / step) + 1;

const unpack = (packed: number, step: number) =>
  packed === 0 ? null : (packed - 1) * step;

/** The most that one fix can take. Units in one city take about 13. */
export const maxFixBytes = 25;

/**
 * The newest time as a double, then seven varints a fix. Each position is the
 * step from the one before, and each time is an age, so that the numbers stay small.
 */
export function writeFixes(writer: Writer, fixes: readonly UnitFix[]): Writer {
  const newest = fixes.reduce((most, fix) => Math.max(most, fix.at), 0);
  writer.double(newest);
  let lastLat = 0;
  let lastLng = 0;
  for (const fix of fixes) {
    const lat = Math.round(fix.lat * perDegree);
    const lng = Math.round(fix.lng * perDegree);
    writer
      .uint32(fix.slot)
      .sint32(lat - lastLat)
      .sint32(lng - lastLng)
      .uint32(Math.ceil(fix.accuracyM))
      .uint32(pack(fix.headingDeg, headingStepDeg))
      .uint32(pack(fix.speedMps, speedStepMps))
      .uint32(Math.min(Math.round(newest - fix.at), 2 ** 32 - 1));
    lastLat = lat;
    lastLng = lng;
  }
  return writer;
}

export function readFixes(reader: Reader): UnitFix[] {
  const newest = reader.double();
  const fixes: UnitFix[] = [];
  let lat = 0;
  let lng = 0;
  while (reader.pos < reader.len) {
    const slot = reader.uint32();
    lat += reader.sint32();
    lng += reader.sint32();
    fixes.push({
      slot,
      lat: lat / perDegree,
      lng: lng / perDegree,
      accuracyM: reader.uint32(),
      headingDeg: unpack(reader.uint32(), headingStepDeg),
      speedMps: unpack(reader.uint32(), speedStepMps),
      at: newest - reader.uint32(),
    });
  }
  return fixes;
}

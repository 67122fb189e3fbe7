import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Reader, Writer } from 'protobufjs/minimal.js';
import { dictionary, marks } from './dictionary';

const idOrTime =
  /"([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|2\d{3}-[\d-]{5}T[\d:.]{12}Z)"/g;
const anyMark = new RegExp(`${marks.id}|${marks.time}|${marks.again}\\d+`, 'g');

const word = 2 ** 32;
const isTime = (value: string) => value.endsWith('Z');

function writeValue(writer: Writer, value: string) {
  if (isTime(value)) {
    const ms = Date.parse(value);
    writer.fixed32(ms % word).uint32(Math.floor(ms / word));
  } else {
    const hex = value.replace(/-/g, '');
    for (let at = 0; at < hex.length; at += 8) {
      writer.fixed32(parseInt(hex.slice(at, at + 8), 16));
    }
  }
}

const readTime = (reader: Reader) =>
  new Date(reader.fixed32() + reader.uint32() * word).toISOString();

function readId(reader: Reader) {
  const next = () => reader.fixed32().toString(16).padStart(8, '0');
  const hex = next() + next() + next() + next();
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * Deflated JSON, then its ids and times in binary. They are most of a small
 * frame and deflate cannot shrink them, so each leaves a mark in the text.
 */
export function writeJson(writer: Writer, frame: object): Writer {
  const lifted = new Map<string, number>();
  const lift = (quoted: string, value: string) => {
    if (lifted.has(value)) {
      return `${marks.again}${lifted.get(value)}`;
    }
    if (isTime(value) && new Date(value).toJSON() !== value) {
      return quoted;
    }
    lifted.set(value, lifted.size);
    return isTime(value) ? marks.time : marks.id;
  };
  const text = JSON.stringify(frame).replace(idOrTime, lift);
  writer.bytes(deflateSync(strToU8(text), { dictionary }));
  lifted.forEach((_, value) => writeValue(writer, value));
  return writer;
}

/** With `outputBuffer`, it inflates into that buffer and throws if the JSON does not fit. */
export function readJson(reader: Reader, outputBuffer?: Uint8Array): unknown {
  // Output past the end of the buffer is truncated, so JSON.parse fails.
  const inflated = inflateSync(reader.bytes(), {
    dictionary,
    out: outputBuffer,
  });
  const marked = strFromU8(inflated);
  // `outputBuffer` is shared between clients, and a frame may hold a token.
  inflated.fill(0);
  const lifted: string[] = [];
  const text = marked.replace(anyMark, mark => {
    if (mark.startsWith(marks.again)) {
      return `"${lifted[Number(mark.slice(1))]}"`;
    }
    const value = mark === marks.id ? readId(reader) : readTime(reader);
    lifted.push(value);
    return `"${value}"`;
  });
  if (outputBuffer && text.length > outputBuffer.length) {
    throw new RangeError(`The frame exceeds ${outputBuffer.length} bytes`);
  }
  return JSON.parse(text);
}

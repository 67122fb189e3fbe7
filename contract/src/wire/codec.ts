import protobuf, { type Reader } from 'protobufjs/minimal.js';
import { limits } from '../limits';
import { ClientJsonFrame, type ClientFrame, type ServerFrame } from './frames';
import { readJson, writeJson } from './json';
import { readFixes, writeFixes } from './positions';

/** A frame's first byte. The server adds `confirmFlag` where it wants a confirmation. */
const kinds = { json: 1, fixes: 2, heartbeat: 3, confirm: 4 } as const;
const confirmFlag = 64;

/** Reused for every client frame, which is safe because decoding is synchronous. */
const inflateBuffer = new Uint8Array(limits.clientFrameBytes);

const begin = (kind: number) => protobuf.Writer.create().uint32(kind);

const encodeJson = (frame: object) =>
  writeJson(begin(kinds.json), frame).finish();

export function encodeServerFrame(frame: ServerFrame): Uint8Array {
  switch (frame.t) {
    case 'positions':
      return writeFixes(
        begin(kinds.fixes).uint32(frame.watchId),
        frame.fixes,
      ).finish();
    case 'pong':
      return begin(kinds.heartbeat).double(frame.now).finish();
    default:
      return encodeJson(frame);
  }
}

/** A copy of an encoded server frame that asks the client to confirm it. */
export function askingConfirmation(encoded: Uint8Array): Uint8Array {
  const copy = new Uint8Array(encoded);
  copy[0] = (encoded[0] ?? 0) + confirmFlag;
  return copy;
}

function readServerFrame(kind: number, reader: Reader): ServerFrame {
  switch (kind) {
    case kinds.fixes:
      return {
        t: 'positions',
        watchId: reader.uint32(),
        fixes: readFixes(reader),
      };
    case kinds.heartbeat:
      return { t: 'pong', now: reader.double() };
    case kinds.json:
      return readJson(reader) as ServerFrame;
    default:
      throw new RangeError(`Unknown frame kind ${kind}`);
  }
}

export function decodeServerFrame(bytes: Uint8Array): {
  frame: ServerFrame;
  confirm: boolean;
} {
  const reader = protobuf.Reader.create(bytes);
  const first = reader.uint32();
  return {
    frame: readServerFrame(first % confirmFlag, reader),
    confirm: first >= confirmFlag,
  };
}

export function encodeClientFrame(frame: ClientFrame): Uint8Array {
  switch (frame.t) {
    case 'fix':
      return writeFixes(begin(kinds.fixes), [
        { ...frame.fix, slot: 0 },
      ]).finish();
    case 'ping':
      return Uint8Array.of(kinds.heartbeat);
    case 'confirm':
      return Uint8Array.of(kinds.confirm);
    default:
      return encodeJson(frame);
  }
}

/** Throws on anything malformed. A fix's values and a call's body are left to their routes' schemas. */
export function decodeClientFrame(bytes: Uint8Array): ClientFrame {
  const reader = protobuf.Reader.create(bytes);
  const kind = reader.uint32();
  switch (kind) {
    case kinds.confirm:
      return { t: 'confirm' };
    case kinds.heartbeat:
      return { t: 'ping' };
    case kinds.fixes: {
      const [only, ...others] = readFixes(reader);
      if (!only || others.length > 0) {
        throw new RangeError('A fix frame holds one fix');
      }
      const { slot: _slot, ...fix } = only;
      return { t: 'fix', fix };
    }
    case kinds.json:
      return ClientJsonFrame.parse(readJson(reader, inflateBuffer));
    default:
      throw new RangeError(`Unknown frame kind ${kind}`);
  }
}

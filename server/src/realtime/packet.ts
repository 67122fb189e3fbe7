import {
  askingConfirmation,
  encodeServerFrame,
  type ServerFrame,
} from '@turnout/contract';

/** A frame, encoded once however many links it goes to. */
export class Packet<Frame extends ServerFrame = ServerFrame> {
  readonly bytes: Buffer;
  private flagged?: Buffer;

  constructor(readonly frame: Frame) {
    this.bytes = Buffer.from(encodeServerFrame(frame));
  }

  /** The same frame, asking the client to confirm it. */
  get askingBytes(): Buffer {
    this.flagged ??= Buffer.from(askingConfirmation(this.bytes));
    return this.flagged;
  }
}

/** Frames as many of the first items as fit, and always one if there is one. */
export function fill<Item, Frame extends ServerFrame>(
  room: number,
  items: readonly Item[],
  frameOf: (some: Item[]) => Frame,
): Packet<Frame> {
  for (let count = items.length; ;) {
    const packet = new Packet(frameOf(items.slice(0, count)));
    if (packet.bytes.length <= room || count <= 1) {
      return packet;
    }
    count = Math.max(1, Math.floor((count * room) / packet.bytes.length));
  }
}

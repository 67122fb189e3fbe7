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

/** Frames as many of the first items as fit in `room` bytes, but at least `minCount`. */
export function fillPacket<Item, Frame extends ServerFrame>(
  room: number,
  items: readonly Item[],
  createFrame: (items: Item[]) => Frame,
  minCount = 1,
): Packet<Frame> {
  for (let count = items.length; ;) {
    const packet = new Packet(createFrame(items.slice(0, count)));
    if (packet.bytes.length <= room || count <= minCount) {
      return packet;
    }
    count = Math.max(
      minCount,
      Math.floor((count * room) / packet.bytes.length),
    );
  }
}

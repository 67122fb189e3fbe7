const states = { none: 0, inView: 1, outOfView: 2 } as const;

type PendingState = typeof states.inView | typeof states.outOfView;

/**
 * The slots whose latest fix one watcher has not been sent. It takes a byte per
 * slot, where a Set for each of 1,000 lagging watchers would take hundreds of megabytes.
 */
export class PendingSlots {
  private stateBySlot = new Uint8Array(0);
  private count = 0;
  /** Where the round-robin scan of each state resumes. */
  private readonly nextSlot = { [states.inView]: 0, [states.outOfView]: 0 };

  isEmpty(): boolean {
    return this.count === 0;
  }

  hasSlot(slot: number): boolean {
    return (this.stateBySlot[slot] ?? states.none) !== states.none;
  }

  addSlot(slot: number, isInView: boolean): void {
    if (slot >= this.stateBySlot.length) {
      const grown = new Uint8Array(2 * (slot + 1));
      grown.set(this.stateBySlot);
      this.stateBySlot = grown;
    }
    if (!this.hasSlot(slot)) {
      this.count++;
    }
    this.stateBySlot[slot] = isInView ? states.inView : states.outOfView;
  }

  removeSlot(slot: number): void {
    if (this.hasSlot(slot)) {
      this.stateBySlot[slot] = states.none;
      this.count--;
    }
  }

  /** Removes `slot` and resumes the next scan after it, so that no slot starves. */
  markSent(slot: number): void {
    const state = this.stateBySlot[slot];
    if (state === states.inView || state === states.outOfView) {
      this.nextSlot[state] = slot + 1;
    }
    this.removeSlot(slot);
  }

  /** Returns up to `limit` slots, those in view first. */
  listSlots(limit = Infinity): number[] {
    const inView = this.scanSlots(states.inView, limit);
    return inView.concat(
      this.scanSlots(states.outOfView, limit - inView.length),
    );
  }

  private scanSlots(state: PendingState, limit: number): number[] {
    const slots: number[] = [];
    let slot = this.findSlot(state, this.nextSlot[state]);
    while (slot !== -1 && slot !== slots[0] && slots.length < limit) {
      slots.push(slot);
      slot = this.findSlot(state, slot + 1);
    }
    return slots;
  }

  /** Searches from `start`, wrapping around. Returns -1 if no slot has `state`. */
  private findSlot(state: PendingState, start: number): number {
    const slot = this.stateBySlot.indexOf(state, start);
    return slot === -1 ? this.stateBySlot.indexOf(state) : slot;
  }
}

/** A reusable timeout. `set` cancels the pending callback. */
export class Timer {
  private handle?: ReturnType<typeof setTimeout>;

  get pending() {
    return this.handle !== undefined;
  }

  set(delayMs: number, callback: () => void) {
    this.clear();
    this.handle = setTimeout(
      () => {
        this.handle = undefined;
        callback();
      },
      Math.max(0, delayMs),
    );
  }

  clear() {
    clearTimeout(this.handle);
    this.handle = undefined;
  }
}

/** A timeout that is set again and again; each setting replaces the last. */
export class Timer {
  private handle?: ReturnType<typeof setTimeout>;

  get pending() {
    return this.handle !== undefined;
  }

  set(ms: number, work: () => void) {
    this.clear();
    this.handle = setTimeout(
      () => {
        this.handle = undefined;
        work();
      },
      Math.max(0, ms),
    );
  }

  clear() {
    clearTimeout(this.handle);
    this.handle = undefined;
  }
}

declare const performance: { now(): number };

export const systemTime = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
};

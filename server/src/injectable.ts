/**
 * Nest injects by class. Extending this gives a class with the type of a value
 * that a factory makes, so that it can be asked for like any service.
 */
export const injectable = <Value extends object>() =>
  class {} as unknown as abstract new () => Value;

// `look` is compared instead of `draw`, which is a new function on every update.
const comparedProps = ['lat', 'lng', 'look', 'label', 'zIndex'] as const;

type ComparedProps = Record<(typeof comparedProps)[number], unknown>;

export const areMarkersEqual = (
  previous: ComparedProps,
  next: ComparedProps,
): boolean => comparedProps.every(name => previous[name] === next[name]);

export const markerShadow = { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.45)' };

/** Phones clip a marker to its size, so the size must include the shadow. */
export const shadowMargin = 5;

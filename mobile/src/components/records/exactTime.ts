import { format } from 'date-fns';

/** "14:05:09". Rosters and records need seconds to show the order of events. */
export const formatExactTime = (at: string): string => format(at, 'HH:mm:ss');

/** "Jan 7, 2027, 14:05:09". */
export const formatExactDateTime = (at: string): string =>
  format(at, 'PP, HH:mm:ss');

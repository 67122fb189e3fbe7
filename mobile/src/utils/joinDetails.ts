import { compact } from 'es-toolkit';

/** Joins the truthy `details` into one line, such as "E-12 · Fire". */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
): string => compact(details).join(' · ');

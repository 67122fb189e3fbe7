import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Kept to the millisecond, so that it survives a round trip through a Date. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** A number in an organization's sequence of events. */
export const eventNumber = () => bigint({ mode: 'number' });

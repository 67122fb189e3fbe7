import type { ReplyOf, Routes, User } from '@turnout/contract';
import { and, eq } from 'drizzle-orm';
import { signedOut } from '../auth/token.service';
import type { Queryable, Tx } from '../database/database';
import { readMemberships } from '../members/members.queries';
import { isActive, memberships } from '../members/members.tables';
import { users } from './accounts.tables';

export type Account = ReplyOf<Routes['getMe']>;

const selectUser = (db: Queryable, userId: string) =>
  db.select().from(users).where(eq(users.id, userId));

function toUser([row]: (typeof users.$inferSelect)[]): User {
  if (!row?.phoneOrEmail) {
    throw signedOut();
  }
  const { id, displayName, callsign, phoneOrEmail, alertPhone } = row;
  return { id, displayName, callsign, phoneOrEmail, alertPhone };
}

export const readUser = async (db: Queryable, userId: string) =>
  toUser(await selectUser(db, userId));

/** Blocks a concurrent rename or deletion of the user until `tx` ends. */
export const lockUser = async (tx: Tx, userId: string) =>
  toUser(await selectUser(tx, userId).for('share'));

export const readOwnMemberships = (db: Queryable, userId: string) =>
  readMemberships(db, and(eq(memberships.userId, userId), isActive));

export const readAccount = async (
  db: Queryable,
  userId: string,
): Promise<Account> => ({
  user: await readUser(db, userId),
  memberships: await readOwnMemberships(db, userId),
});

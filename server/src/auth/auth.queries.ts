import { eq } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { signIns } from './auth.tables';
import { signedOut } from './token.service';

/** Blocks a concurrent sign-out of `deviceId` until `tx` ends. Throws if it is already signed out. */
export async function lockSignIn(tx: Tx, deviceId: string): Promise<void> {
  const rows = await tx
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, deviceId))
    .for('key share');
  if (rows.length === 0) {
    throw signedOut();
  }
}

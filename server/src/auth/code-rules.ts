import { minute } from '../database/clock';
import { Refusal } from '../http/refusal';

export const codeLifetimeSeconds = 10 * minute;
const maxAttemptsPerCode = 5;

export interface SentCode {
  hash: string;
  wrongTries: number;
  isExpired: boolean;
  usedBy: string | null;
}

const messages = {
  code_wrong: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  code_locked: 'That code was tried too many times. Ask for a new one.',
};

export const codeRefusal = (reason: keyof typeof messages) =>
  new Refusal(401, reason, messages[reason]);

const isExpiredOrUsed = (code: SentCode, attemptId: string) =>
  code.isExpired || (code.usedBy !== null && code.usedBy !== attemptId);

const isLocked = (code: SentCode) => code.wrongTries >= maxAttemptsPerCode;

/** Returns the code in `sentCodes` (newest first) that has `inputHash`, or the reason for refusing it. */
export function matchCode<Code extends SentCode>(
  sentCodes: Code[],
  inputHash: string,
  attemptId: string,
): Code | Refusal {
  const match = sentCodes.find(code => code.hash === inputHash);
  if (!match) {
    // Expired and used codes are ignored, or a wrong guess would reveal that this identifier signed in
    // recently.
    const newest = sentCodes.find(code => !isExpiredOrUsed(code, attemptId));
    return codeRefusal(
      newest && isLocked(newest) ? 'code_locked' : 'code_wrong',
    );
  }
  if (isExpiredOrUsed(match, attemptId)) {
    return codeRefusal('code_expired');
  }
  return isLocked(match) ? codeRefusal('code_locked') : match;
}

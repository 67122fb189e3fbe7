import { minute } from '../database/clock';
import { Refusal } from '../http/refusal';

export const codeLifeSeconds = 10 * minute;
const triesPerCode = 5;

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

function faultOf(code: SentCode, attemptId: string) {
  if (code.isExpired || (code.usedBy && code.usedBy !== attemptId)) {
    return 'code_expired';
  }
  return code.wrongTries >= triesPerCode ? 'code_locked' : undefined;
}

/** The code that was typed, among those sent (newest first), or why there is none. */
export function matchCode<Code extends SentCode>(
  sent: Code[],
  typedHash: string,
  attemptId: string,
): Code | Refusal {
  const match = sent.find(code => code.hash === typedHash);
  const judged = match ?? sent[0];
  const fault = judged && faultOf(judged, attemptId);
  return match && !fault ? match : codeRefusal(fault ?? 'code_wrong');
}

import { limits, readInviteCode } from '@turnout/contract';

const parsers = {
  oneTime: (text: string) => text.normalize('NFKC').replace(/\D/g, ''),
  invite: readInviteCode,
};

export type CodeKind = keyof typeof parsers;

interface CodeEntry {
  kind: CodeKind;
  code: string;
  /** Whether the field shows an error for `code`. */
  hasError: boolean;
}

/**
 * Returns the code after the input's text changes to `text`. Appended text replaces the old code
 * if it is a complete code itself, or if it follows a complete code that was rejected.
 */
export function getNextCode(
  { kind, code, hasError }: CodeEntry,
  text: string,
): string {
  const parse = parsers[kind];
  const appended = text.startsWith(code) ? parse(text.slice(code.length)) : '';
  const wasRejected = hasError && code.length >= limits.codeLength;
  const replacesCode =
    appended.length >= limits.codeLength || (wasRejected && appended !== '');
  return (replacesCode ? appended : parse(text)).slice(0, limits.codeLength);
}

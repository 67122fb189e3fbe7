import { tokenize } from 'linkifyjs';

export interface TextRun {
  text: string;
  href?: string;
}

/** Any other scheme could start an app or read a file on the reader's device. */
const safeSchemes = /^(https?|mailto):/i;

/** Splits a text at its web and e-mail addresses. The runs add up to the text as it was typed. */
export const splitAtLinks = (text: string): TextRun[] =>
  tokenize(text).map(token => {
    const href = token.toHref('https');
    return token.isLink && safeSchemes.test(href)
      ? { text: token.v, href }
      : { text: token.v };
  });

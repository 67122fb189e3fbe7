import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { Refusal } from '../http/refusal';

export const isMailAddress = (identifier: string) => identifier.includes('@');

const invalid = (message: string) =>
  new Refusal(400, 'invalid_identifier', message);

function readMailAddress(input: string): string {
  const address = input
    .toLowerCase()
    .replace(/^mailto:/, '')
    // "Name <address>", unless another address and a separator precede it.
    .replace(/^(?!.*@.*[,;])[^<>]*<(.*)>$/, '$1')
    // Phone keyboards insert a space after punctuation or a completed word.
    .replace(/ ?([@.]) ?/g, '$1')
    .replace(/(?<=@)[^@/?#\\%]+$/, domainToASCII);
  if (!z.regexes.html5Email.test(address) || !/\.[a-z][^.@]+$/.test(address)) {
    throw invalid(
      'That is not a whole e-mail address, such as name@example.org.',
    );
  }
  return address;
}

/** The number in E.164 form. */
export function readPhoneNumber(input: string, region: CountryCode): string {
  const phone = parsePhoneNumberFromString(
    normalizeInput(input).replace(/^tel:|^[(']+(?=\+)/i, ''),
    {
      defaultCountry: region,
      extract: false,
    },
  );
  if (!phone?.isPossible()) {
    throw invalid(
      'That is not a whole phone number. Include the area code and, for another country, + and its code.',
    );
  }
  if (phone.ext) {
    throw invalid('A number with an extension cannot get text messages.');
  }
  return phone.number;
}

/** Removes what copying adds: invisible direction marks, a trailing list separator and enclosing quotes. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[\s,;.]+$/, '')
    .trim()
    .replace(/^["“'](.*)["”']$/, '$1');
}

/** Returns the canonical form of an e-mail address or phone number. */
export function readIdentifier(input: string, region: CountryCode): string {
  const text = normalizeInput(input);
  if (isMailAddress(text)) {
    return readMailAddress(text);
  }
  if (!/\p{Nd}{3}|^[\d+(]/u.test(text)) {
    throw invalid('Enter a phone number or an e-mail address.');
  }
  return readPhoneNumber(text, region);
}

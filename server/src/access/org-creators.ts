import type { CountryCode } from 'libphonenumber-js';
import { readIdentifier } from '../delivery/identifier';

interface CreatorSettings {
  ORG_CREATORS?: string[];
  PHONE_REGION: CountryCode;
}

const domainOf = (identifier: string) => identifier.replace(/^.*@/, '@');

/** An entry of ORG_CREATORS as an identifier, or as `@domain`. */
export function readCreator(entry: string, region: CountryCode): string {
  const domain = /^(?:\*?@)?([^@]*[a-z][^@]*)$/i.exec(entry)?.[1];
  return domain
    ? domainOf(readIdentifier(`anyone@${domain}`, region))
    : readIdentifier(entry, region);
}

export function mayCreateOrg(
  { ORG_CREATORS, PHONE_REGION }: CreatorSettings,
  identifier: string,
): boolean {
  const names = [identifier, domainOf(identifier)];
  return (
    !ORG_CREATORS ||
    ORG_CREATORS.some(entry => names.includes(readCreator(entry, PHONE_REGION)))
  );
}

import Turnout from './specs/NativeTurnout';

/** Returns the https URL for the `SERVER_HOST` build setting. Throws for any other scheme. */
export function getConfiguredServerUrl(): string {
  const { serverHost } = Turnout.getBuildSettings();
  const host = /^(?:https:\/\/)?([a-z\d.-]+(?::\d+)?)\/?$/.exec(
    serverHost.trim().toLowerCase(),
  )?.[1];
  if (!host) {
    throw new Error(
      `SERVER_HOST is "${serverHost}". Expected the host name of an https server, such as turnout.example.org. See docs/phone.md.`,
    );
  }
  return `https://${host}`;
}

import which from 'which';

const usualNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the installed Chromium, kept from calling home. */
export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    usualNames.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
    ],
  };
}

import which from 'which';

const usualNames = ['chromium', 'chromium-browser', 'google-chrome'];

const disabledFeatures = [
  // Each context would otherwise start renderers for browser UI that a headless run never shows.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIReloadButton',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Playwright's defaults, repeated because Chromium reads only the last --disable-features.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** Launch options for the installed Chromium, with its background networking disabled. */
export function chromiumOptions(...extraArgs: string[]) {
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
      '--disable-software-rasterizer',
      '--no-first-run',
      `--disable-features=${disabledFeatures.join(',')}`,
      ...extraArgs,
    ],
  };
}

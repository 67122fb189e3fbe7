// In order: Edge also claims to be Chrome and Safari, and Android to be Linux.
const browsers = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

const systems = {
  Android: /Android/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Such as "Firefox, Windows". */
export function deviceName(userAgent: string): string {
  const nameIn = (signs: Record<string, RegExp>) =>
    Object.entries(signs).find(([, sign]) => sign.test(userAgent))?.[0];
  return [nameIn(browsers) ?? 'Browser', nameIn(systems)]
    .filter(Boolean)
    .join(', ');
}

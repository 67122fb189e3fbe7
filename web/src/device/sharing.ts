import type { TextSharing } from '@turnout/mobile/src/device/sharing';

async function share(text: string) {
  try {
    await navigator.share({ text });
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) {
      throw error;
    }
  }
}

export const textSharing: TextSharing = {
  copy: text => navigator.clipboard.writeText(text),
  share: 'share' in navigator ? share : null,
};

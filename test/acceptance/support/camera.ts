import type { BrowserContext, Page } from '@playwright/test';

declare const cameraView: HTMLCanvasElement;

/** Replaces the camera with a canvas, so that the real scanner decodes what a test draws on it. */
export const installCamera = (context: BrowserContext) =>
  context.addInitScript(() => {
    const view = Object.assign(document.createElement('canvas'), {
      width: 900,
      height: 900,
    });
    Object.assign(window, { cameraView: view });
    if (navigator.mediaDevices) {
      navigator.mediaDevices.getUserMedia = async () => {
        // A canvas yields a frame only when it is drawn on.
        setInterval(() => view.getContext('2d')!.fillRect(0, 0, 1, 1), 200);
        return view.captureStream();
      };
    }
  });

export const showToCamera = (page: Page, image: Buffer) =>
  page.evaluate(
    async bytes => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const { width: side } = cameraView;
      const scale = side / 2 / Math.max(bitmap.width, bitmap.height);
      const [width, height] = [bitmap.width * scale, bitmap.height * scale];
      const pen = cameraView.getContext('2d')!;
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, side, side);
      pen.drawImage(
        bitmap,
        (side - width) / 2,
        (side - height) / 2,
        width,
        height,
      );
    },
    [...image],
  );

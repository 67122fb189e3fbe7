import type { PickedFile } from '@turnout/mobile/src/device/files';
import type { Pickers } from '@turnout/mobile/src/device/pickers';
import { lend } from './blobs';
import { listen } from './listen';
import { shrinkPhoto } from './shrinkPhoto';

function choose(
  wanted: Partial<Pick<HTMLInputElement, 'accept' | 'capture'>>,
): Promise<PickedFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...wanted });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? lend(file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickers: Pickers = {
  photo: source =>
    choose({
      accept: 'image/*',
      ...(source === 'camera' && { capture: 'environment' }),
    }),
  document: () => choose({}),
  shrinkPhoto,
  onDropped: listener =>
    listen(options => {
      function take(event: Event, data: DataTransfer | null) {
        if (data?.files.length) {
          event.preventDefault();
          listener([...data.files].map(lend));
        }
      }
      window.addEventListener(
        'drop',
        event => take(event, event.dataTransfer),
        options,
      );
      window.addEventListener(
        'paste',
        event => {
          // Office programs copy text together with a picture of it.
          if (!event.clipboardData?.types.includes('text/rtf')) {
            take(event, event.clipboardData);
          }
        },
        options,
      );
    }),
};

/** Left alone, a browser leaves the app to show a file that is dropped where nothing takes it. */
export function holdDroppedFiles(): void {
  for (const type of ['dragover', 'drop'] as const) {
    window.addEventListener(type, event => {
      if (event.dataTransfer?.types.includes('Files')) {
        event.preventDefault();
      }
    });
  }
}

import { limits } from '@turnout/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/files';
import { useScreenDevice } from '../../hooks/useClient';
import { checkFileSize } from '../../services/messages';
import { showError, showToast } from '../common';

export interface Attached {
  kind: 'photo' | 'file';
  file: PickedFile;
}

/** Other pictures, such as drawings and animations, would lose something as a JPEG. */
const photoTypes = ['image/jpeg', 'image/png', 'image/webp'];

/** Photos and files that were picked, dropped or pasted, and wait for the user to send them. */
export function useAttachments(takesDrops: boolean) {
  const { t } = useTranslation();
  const { pickers } = useScreenDevice();
  const [attached, setAttached] = useState<Attached[]>([]);

  function add(kind: Attached['kind'], file: PickedFile) {
    try {
      checkFileSize(file);
      setAttached(held => [...held, { kind, file }]);
    } catch (error) {
      showError(error);
    }
  }

  const addPhoto = (photo: PickedFile) =>
    pickers.shrinkPhoto(photo, limits.photoEdgePx).then(
      shrunk => add('photo', shrunk),
      () => showToast(t('comms.attach.notAPhoto'), 'danger'),
    );

  const addDropped = useEffectEvent(async (files: PickedFile[]) => {
    for (const file of files) {
      await (photoTypes.includes(file.mime)
        ? addPhoto(file)
        : add('file', file));
    }
  });
  useEffect(
    () =>
      takesDrops ? pickers.onDropped?.(files => addDropped(files)) : undefined,
    [pickers, takesDrops],
  );

  return {
    attached,
    setAttached,
    async pickPhoto(source: 'camera' | 'library') {
      const photo = await pickers.photo(source).catch(showError);
      if (photo === 'denied') {
        showToast(t('comms.attach.cameraDenied'), 'warning');
      } else if (photo) {
        await addPhoto(photo);
      }
    },
    async pickFile() {
      const file = await pickers.document().catch(showError);
      if (file) {
        add('file', file);
      }
    },
  };
}

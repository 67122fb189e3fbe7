import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileInfo } from '../../device/files';
import { useClient } from '../../hooks/useClient';
import { formatBytes } from '../../utils/bytes';
import { IconButton, ProgressBar, showError, type IconName } from '../common';
import { InsetCard } from '../comms/InsetCard';
import type { MessageSource } from './timeline';
import { useMediaFile } from './useMediaFile';

const icons: [RegExp, IconName][] = [
  [/pdf/, 'picture-as-pdf'],
  [/^image/, 'image'],
  [/^video/, 'movie'],
  [/^audio/, 'audiotrack'],
  [/csv|sheet|excel/, 'table-chart'],
  [/zip/, 'folder-zip'],
];

export const fileIcon = ({ mime }: FileInfo): IconName =>
  icons.find(([pattern]) => pattern.test(mime))?.[1] ?? 'description';

interface FilePartProps {
  source: MessageSource;
  file: FileInfo;
  onLongPress(): void;
}

export function FilePart({ source, file, onLongPress }: FilePartProps) {
  const { t } = useTranslation();
  const { media } = useClient();
  const { uri, transfer, downloadFile } = useMediaFile(source, 'full');
  const progress = transfer?.progress;
  const total = formatBytes(file.sizeBytes);

  // A download that finishes after the row has unmounted is stored but not opened.
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function openFile() {
    if ((uri || (await downloadFile())) && isMounted.current) {
      await media.open(source, file);
    }
  }

  return (
    <InsetCard
      icon={uri === null && !transfer ? 'file-download' : fileIcon(file)}
      title={file.name}
      label={t('comms.media.open', { name: file.name })}
      detail={
        progress === undefined
          ? total
          : t('comms.media.progress', {
              done: formatBytes(Math.round(progress * file.sizeBytes)),
              total,
            })
      }
      onPress={() => openFile().catch(showError)}
      onLongPress={onLongPress}
      right={
        transfer && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t(`comms.media.cancel${transfer.direction}`)}
            onPress={transfer.cancel}
          />
        )
      }
    >
      {transfer && <ProgressBar label={file.name} share={progress ?? 0} />}
    </InsetCard>
  );
}

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileInfo } from '../../device/files';
import { useClient } from '../../hooks/useClient';
import { formatBytes } from '../../utils/bytes';
import { IconButton, ProgressBar, showError, type IconName } from '../common';
import { InsetCard } from '../comms/InsetCard';
import type { Shown } from './timeline';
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
  source: Shown['source'];
  file: FileInfo;
  onLongPress(): void;
}

export function FilePart({ source, file, onLongPress }: FilePartProps) {
  const { t } = useTranslation();
  const { media } = useClient();
  const { uri, transfer, download } = useMediaFile(source, 'full');
  const share = transfer?.share;
  const total = formatBytes(file.sizeBytes);

  // A slow download must not open over whatever its reader has moved on to.
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  async function open() {
    if ((uri || (await download())) && shown.current) {
      await media.open(source, file);
    }
  }

  return (
    <InsetCard
      icon={uri === null && !transfer ? 'file-download' : fileIcon(file)}
      title={file.name}
      label={t('comms.media.open', { name: file.name })}
      detail={
        share === undefined
          ? total
          : t('comms.media.progress', {
              done: formatBytes(Math.round(share * file.sizeBytes)),
              total,
            })
      }
      onPress={() => open().catch(showError)}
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
      {share !== undefined && <ProgressBar label={file.name} share={share} />}
    </InsetCard>
  );
}

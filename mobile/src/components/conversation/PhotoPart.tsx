import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { FileInfo } from '../../device/files';
import { useMediaHold } from '../../hooks/useLink';
import { radius, space, themedStyles } from '../../theme';
import { formatBytes } from '../../utils/bytes';
import { joinDetails } from '../../utils/joinDetails';
import {
  AppText,
  Icon,
  IconButton,
  ProgressBar,
  showError,
  Touchable,
} from '../common';
import type { MessageSource } from './timeline';
import { useMediaFile } from './useMediaFile';

interface PhotoPartProps {
  source: MessageSource;
  file: FileInfo;
  onOpen(): void;
  onLongPress(): void;
}

/** While media is on hold, shows a thumbnail until tapped. A constrained link downloads no thumbnail either. */
export function PhotoPart({
  source,
  file,
  onOpen,
  onLongPress,
}: PhotoPartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hold = useMediaHold();
  const { uri, transfer, downloadFile } = useMediaFile(
    source,
    'full',
    hold === null,
  );
  const missing = uri === null;
  const thumbnail = useMediaFile(
    source,
    'thumbnail',
    missing && hold !== null && hold !== 'constrained',
  );
  const imageUri = uri ?? thumbnail.uri;
  const size = formatBytes(file.sizeBytes);

  return (
    <View>
      <Touchable
        aria-label={
          missing
            ? t('comms.media.downloadPhoto', { size })
            : t('comms.media.viewPhoto')
        }
        onPress={missing ? () => downloadFile().catch(showError) : onOpen}
        onLongPress={onLongPress}
        style={styles.photo}
      >
        {!!imageUri && (
          <Image
            source={{ uri: imageUri }}
            blurRadius={missing ? 2 : 0}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!imageUri && transfer && <Icon name="image" size={48} tone="muted" />}
        {missing && !transfer && (
          <View style={[styles.overlay, styles.downloadLabel]}>
            <Icon name="file-download" size={20} />
            <AppText variant="label">
              {joinDetails(t('comms.media.photo'), size)}
            </AppText>
          </View>
        )}
      </Touchable>
      {transfer && (
        <IconButton
          icon="close"
          label={t(`comms.media.cancel${transfer.direction}`)}
          onPress={transfer.cancel}
          style={[styles.overlay, styles.cancel]}
        />
      )}
      {transfer?.progress !== undefined && (
        <View style={[styles.overlay, styles.progress]}>
          <ProgressBar
            label={t('comms.media.photo')}
            share={transfer.progress}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  photo: {
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.neutral.tint,
  },
  overlay: { borderRadius: radius.round, backgroundColor: colors.card },
  downloadLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  cancel: { position: 'absolute', top: space.sm, right: space.sm },
  progress: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
  },
}));

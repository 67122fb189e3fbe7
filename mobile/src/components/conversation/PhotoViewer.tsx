import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClient } from '../../hooks/useClient';
import { nameOf } from '../../stores/views/names';
import { black, readableColumn, space, white } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, IconButton, Layer, showError } from '../common';
import { useMember } from '../comms/usePeople';
import type { Entry } from './timeline';
import { useMediaFile } from './useMediaFile';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  entry: Entry;
  onClose(): void;
}

export function PhotoViewer({ entry, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { source, file, text, own, at } = entry;
  const sender = useMember(entry.senderId);
  const { uri } = useMediaFile(source, 'full');
  const { media } = useClient();

  return (
    <Layer label={t('comms.media.photo')} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton
            icon="close"
            color={white}
            label={t('common.close')}
            onPress={onClose}
          />
          <View style={styles.fill}>
            <AppText variant="cardTitle" color={white} numberOfLines={1}>
              {own ? t('common.you') : nameOf(sender)}
            </AppText>
            <AppText variant="caption" color={white}>
              {formatDateTime(at)}
            </AppText>
          </View>
          {file && (
            <IconButton
              icon="save-alt"
              color={white}
              label={t('comms.media.save')}
              onPress={() => {
                // The system's viewer would open underneath this layer.
                onClose();
                media.open(source, file).catch(showError);
              }}
            />
          )}
        </View>
        {!!uri && (
          <ZoomablePhoto uri={uri} label={text || t('comms.media.photo')} />
        )}
        {!!text && (
          <AppText
            color={white}
            centred
            numberOfLines={4}
            style={styles.caption}
          >
            {text}
          </AppText>
        )}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
  },
  fill: { flex: 1 },
  caption: {
    ...readableColumn,
    marginVertical: space.lg,
    paddingHorizontal: space.lg,
  },
});

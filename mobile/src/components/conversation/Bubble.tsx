import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { AlertReceipt } from '../alerts/AlertReceipt';
import { Pill } from '../common';
import { PinCard } from '../comms/PinCard';
import { useGoTo } from '../comms/useGoTo';
import { inkFor } from './bubbleInk';
import { FilePart } from './FilePart';
import { LinkedText } from './LinkedText';
import { PhotoPart } from './PhotoPart';
import { Stamp } from './Stamp';
import type { Entry } from './timeline';

interface BubbleProps {
  entry: Entry;
  inGroup: boolean;
  onMenu(): void;
  onPhoto(): void;
}

export function Bubble({ entry, inGroup, onMenu, onPhoto }: BubbleProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const ink = inkFor(entry, useTheme().colors);
  const { key, source, own, kind, text, file, pin, critical } = entry;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onMenu}
      style={[
        styles.bubble,
        entry.startsRun && (own ? styles.ownCorner : styles.otherCorner),
        (file ?? pin) && styles.framed,
        { backgroundColor: ink.fill, borderColor: ink.edge },
      ]}
    >
      {critical && (
        <Pill
          solid
          tone="danger"
          icon="warning"
          label={t('alerts.kind.critical')}
          style={styles.tag}
        />
      )}
      {/* The keys stop a recycled row from showing or opening the previous message's file. */}
      {file && kind === 'photo' && (
        <PhotoPart
          key={key}
          source={source}
          file={file}
          onOpen={onPhoto}
          onLongPress={onMenu}
        />
      )}
      {file && kind === 'file' && (
        <FilePart key={key} source={source} file={file} onLongPress={onMenu} />
      )}
      {pin && (
        <PinCard pin={pin} onPress={() => goTo.pin(pin)} onLongPress={onMenu} />
      )}
      <View style={styles.words}>
        {!!text && <LinkedText text={text} ink={ink} strong={critical} />}
        <Stamp
          entry={entry}
          inGroup={inGroup}
          color={ink.quiet}
          onMenu={onMenu}
        />
      </View>
      {critical && source.state === 'sent' && (
        <AlertReceipt alertId={source.id} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: 520,
    padding: 3,
    borderWidth: 1,
    borderRadius: radius.lg,
    cursor: 'auto',
  },
  framed: { width: 264 },
  ownCorner: { borderTopRightRadius: space.xs },
  otherCorner: { borderTopLeftRadius: space.xs },
  tag: { margin: 6, marginBottom: space.xs },
  // The time shares the last line of a short message, and wraps under a long one.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
});

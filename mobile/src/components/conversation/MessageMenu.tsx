import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useCopyText } from '../../hooks/useCopyText';
import { useMembers } from '../../hooks/useOrg';
import { useCoordinateText } from '../../hooks/usePlaceText';
import { nameOf } from '../../stores/views/names';
import { formatDateTime } from '../../utils/time';
import { LinkRow, Row, Sheet } from '../common';
import type { Entry } from './timeline';
import { useReaders } from './useReaders';

interface MessageMenuProps {
  entry: Entry;
  onClose(): void;
}

export function MessageMenu({ entry, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useClient();
  const copyText = useCopyText();
  const members = useMembers();
  const coordinateText = useCoordinateText();
  const readers = useReaders(entry);
  const { text, pin, source } = entry;

  const acting = (act: () => unknown) => ({
    chevron: false,
    onPress() {
      onClose();
      act();
    },
  });

  return (
    <Sheet flush visible title={t('comms.composer.label')} onClose={onClose}>
      {!!text && (
        <LinkRow
          icon="content-copy"
          title={t('comms.message.copyText')}
          {...acting(() => copyText(text))}
        />
      )}
      {pin && (
        <>
          <LinkRow
            icon="content-copy"
            title={t('comms.message.copyPlace')}
            {...acting(() => copyText(coordinateText(pin)))}
          />
          <LinkRow
            icon="share-location"
            title={t('comms.pin.share')}
            {...acting(() => navigation.navigate('SharePin', pin))}
          />
        </>
      )}
      {source.state === 'queued' && (
        <LinkRow
          icon="delete-outline"
          tone="danger"
          title={t('comms.message.unqueue')}
          {...acting(() => outbox.remove(source.clientId))}
        />
      )}
      <Row
        icon="schedule"
        tone="neutral"
        title={nameOf(members[entry.senderId])}
        subtitle={formatDateTime(entry.at)}
      />
      {readers.length > 0 && (
        <Row
          icon="done-all"
          tone="neutral"
          title={t('comms.message.readBy', { count: readers.length })}
          subtitle={readers.map(id => nameOf(members[id])).join(', ')}
        />
      )}
    </Sheet>
  );
}

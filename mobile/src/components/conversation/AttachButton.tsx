import { useNavigation } from '@react-navigation/native';
import { limits } from '@turnout/contract';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../utils/bytes';
import { IconButton, Menu } from '../common';
import { AttachmentSheet } from './AttachmentSheet';
import { PositionSheet } from './PositionSheet';
import { useAttachments } from './useAttachments';

interface AttachButtonProps {
  conversationId: string;
  takesDrops: boolean;
}

export function AttachButton({
  conversationId,
  takesDrops,
}: AttachButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState<'menu' | 'position' | null>(null);
  const { attached, setAttached, pickPhoto, pickFile } =
    useAttachments(takesDrops);
  const close = () => setOpen(null);

  return (
    <>
      <IconButton
        icon="add"
        variant="tinted"
        label={t('comms.attach.title')}
        onPress={() => setOpen('menu')}
      />
      <Menu
        visible={open === 'menu'}
        title={t('comms.attach.title')}
        onClose={close}
        items={[
          {
            icon: 'photo-camera',
            label: t('comms.attach.camera'),
            onPress: () => pickPhoto('camera'),
          },
          {
            icon: 'photo-library',
            label: t('comms.attach.library'),
            onPress: () => pickPhoto('library'),
          },
          {
            icon: 'description',
            label: t('comms.attach.file'),
            subtitle: t('comms.attach.fileHint', {
              size: formatBytes(limits.fileBytes),
            }),
            onPress: pickFile,
          },
          {
            icon: 'my-location',
            label: t('comms.attach.here'),
            onPress: () => setOpen('position'),
          },
          {
            icon: 'add-location-alt',
            label: t('comms.attach.pick'),
            onPress: () => navigation.navigate('PickPin', { conversationId }),
          },
        ]}
      />
      {open === 'position' && (
        <PositionSheet conversationId={conversationId} onClose={close} />
      )}
      {attached.length > 0 && (
        <AttachmentSheet
          conversationId={conversationId}
          attached={attached}
          onQueued={item => setAttached(held => without(held, item))}
          onClose={() => setAttached([])}
        />
      )}
    </>
  );
}

import { limits, prose } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { z } from 'zod';
import { useClient } from '../../hooks/useClient';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { radius, themedStyles } from '../../theme';
import { formatBytes } from '../../utils/bytes';
import { Button, ErrorBanner, FormField, Sheet } from '../common';
import { InsetCard } from '../comms/InsetCard';
import { fileIcon } from './FilePart';
import type { Attached } from './useAttachments';

const Caption = z.object({ caption: prose(limits.textChars, 0) });

interface AttachmentSheetProps {
  conversationId: string;
  attached: Attached[];
  onQueued(item: Attached): void;
  onClose(): void;
}

/** Previews `attached` before sending. The caption is sent with the first item. */
export function AttachmentSheet({
  conversationId,
  attached,
  onQueued,
  onClose,
}: AttachmentSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { messages } = useClient();
  const form = useZodForm(Caption, { caption: '' });
  const { submit, busy, error } = useSubmit(form, async ({ caption }) => {
    for (const [index, item] of attached.entries()) {
      await messages.sendFile(
        conversationId,
        item.kind,
        item.file,
        index === 0 ? caption : '',
      );
      form.reset();
      onQueued(item);
    }
  });
  const isSinglePhoto = attached.length === 1 && attached[0]?.kind === 'photo';
  const { isDirty } = form.formState;
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={
        isSinglePhoto
          ? t('comms.attach.photoTitle')
          : t('comms.attach.fileTitle', { count: attached.length })
      }
      onClose={requestClose}
    >
      {attached.map(({ file }) =>
        isSinglePhoto ? (
          <Image
            key={file.uri}
            aria-label={file.name}
            source={{ uri: file.uri }}
            resizeMode="contain"
            style={styles.photo}
          />
        ) : (
          <InsetCard
            key={file.uri}
            icon={fileIcon(file)}
            title={file.name}
            detail={formatBytes(file.sizeBytes)}
          />
        ),
      )}
      <FormField
        control={form.control}
        name="caption"
        label={t('comms.attach.caption')}
        placeholder={t('comms.attach.optional')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        icon="send"
        label={t('comms.composer.send')}
        busy={busy}
        onPress={submit}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  photo: {
    height: 240,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));

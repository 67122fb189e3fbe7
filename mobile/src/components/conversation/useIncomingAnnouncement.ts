import type { Conversation } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useChangeEffect } from '../../hooks/useChangeEffect';
import { useOwnId } from '../../hooks/useOrg';
import { nameOf, previewOf } from '../../stores/views/names';
import { useMember } from '../comms/usePeople';

/** Has the screen reader speak messages that arrive while `visible`, which raise no notification. */
export function useIncomingAnnouncement(
  { lastMessage }: Conversation,
  visible: boolean,
) {
  const { t } = useTranslation();
  const ownId = useOwnId();
  const sender = useMember(lastMessage?.senderId);

  useChangeEffect(lastMessage?.id, () => {
    if (visible && lastMessage && lastMessage.senderId !== ownId) {
      AccessibilityInfo.announceForAccessibility(
        t('comms.list.preview', {
          name: nameOf(sender),
          text: previewOf(lastMessage),
        }),
      );
    }
  });
}

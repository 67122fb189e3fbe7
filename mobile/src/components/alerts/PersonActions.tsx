import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOwnId } from '../../hooks/useOrg';
import { IconButton } from '../common';
import { useGoTo } from '../comms/useGoTo';
import { useIsOnDuty, useMember } from '../comms/usePeople';

interface PersonActionsProps {
  userId: string;
  name: string;
}

/** Buttons that locate an on-duty member and message an active one. */
export function PersonActions({ userId, name }: PersonActionsProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const isOnDuty = useIsOnDuty(userId);
  const isActive = useMember(userId)?.status === 'active';
  const isSelf = useOwnId() === userId;
  const hasLargeText = useHasLargeText();

  return (
    <View style={!hasLargeText && styles.row}>
      {isOnDuty && (
        <IconButton
          icon="place"
          tone="primary"
          label={t('alerts.roster.locate', { name })}
          onPress={() => goTo.unit(userId)}
        />
      )}
      {isActive && !isSelf && (
        <IconButton
          icon="chat"
          tone="primary"
          label={t('alerts.roster.message', { name })}
          onPress={() => goTo.direct(userId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

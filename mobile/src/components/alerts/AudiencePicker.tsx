import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAgencyList } from '../../hooks/useAgencyList';
import { space } from '../../theme';
import { Card, Chip, ChipRow, FieldNote, Row, SectionLabel } from '../common';
import { ConversationAvatar } from '../comms/Avatars';
import type { useAudience } from './useAudience';

export function AudiencePicker({
  audience,
}: {
  audience: ReturnType<typeof useAudience>;
}) {
  const { t } = useTranslation();
  const agencies = useAgencyList();
  const { group, agencyIds, setAgencyIds, onDutyOnly, reach, error } = audience;
  const countKey = onDutyOnly
    ? 'alerts.audience.onDuty'
    : 'alerts.audience.recipients';

  return (
    <View style={styles.picker}>
      <SectionLabel>{t('alerts.audience.title')}</SectionLabel>
      {group ? (
        <Card flush>
          <Row
            title={group.title ?? ''}
            left={<ConversationAvatar conversation={group} size={40} />}
          />
        </Card>
      ) : (
        <ChipRow wrap label={t('alerts.audience.title')}>
          <Chip
            label={t('alerts.audience.everyone')}
            selected={agencyIds.length === 0}
            onPress={() => setAgencyIds([])}
          />
          {agencies.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dot={color}
              selected={agencyIds.includes(id)}
              onPress={() => setAgencyIds(xor(agencyIds, [id]))}
            />
          ))}
        </ChipRow>
      )}
      {reach && (
        <FieldNote
          error={error}
          hint={t(countKey, { count: reach.recipients })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
});

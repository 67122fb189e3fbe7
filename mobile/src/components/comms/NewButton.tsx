import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMembership } from '../../hooks/useOrg';
import { radius, shadow, size, space } from '../../theme';
import { Button, FontScaleLimit, Menu } from '../common';

interface NewButtonProps {
  /** A flat button for a header, instead of a floating one. */
  compact?: boolean;
}

/** Offers what this person may start. A guest starts nothing. */
export function NewButton({ compact = false }: NewButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useMembership()?.role ?? 'guest';
  const [open, setOpen] = useState(false);
  if (role === 'guest') {
    return null;
  }

  return (
    <>
      <FontScaleLimit>
        <Button
          icon="add"
          label={t('comms.new.title')}
          onPress={() => setOpen(true)}
          compact={compact}
          variant={compact ? 'tinted' : 'filled'}
          style={!compact && styles.floating}
        />
      </FontScaleLimit>
      <Menu
        visible={open}
        title={t('comms.new.title')}
        onClose={() => setOpen(false)}
        items={[
          {
            icon: 'person',
            label: t('comms.new.direct'),
            subtitle: t('comms.new.directHint'),
            onPress: () => navigation.navigate('NewDirect'),
          },
          {
            icon: 'groups',
            label: t('comms.new.group'),
            subtitle: t('comms.new.groupHint'),
            onPress: () => navigation.navigate('NewGroup'),
          },
          role === 'admin' && {
            icon: 'campaign',
            label: t('comms.new.broadcast'),
            subtitle: t('comms.new.broadcastHint'),
            onPress: () => navigation.navigate('Broadcast'),
          },
          role === 'admin' && {
            icon: 'fact-check',
            label: t('comms.new.rollCall'),
            subtitle: t('comms.new.rollCallHint'),
            onPress: () => navigation.navigate('RollCall'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    ...shadow.lg,
    minHeight: size.header,
    paddingRight: space.xl,
    borderRadius: radius.round,
  },
});

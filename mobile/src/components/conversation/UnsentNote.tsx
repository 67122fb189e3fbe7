import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errors';
import { useClient } from '../../hooks/useClient';
import { useMediaHold } from '../../hooks/useLink';
import { needsUpload } from '../../services/outbox/queueRules';
import { size, space } from '../../theme';
import { AppText, Button, type Action, type TextTone } from '../common';
import type { Unsent } from './timeline';

interface NoteProps {
  text: string;
  tone?: TextTone;
  actions?: Action[];
}

function Note({ text, tone = 'muted', actions = [] }: NoteProps) {
  return (
    <View style={styles.note}>
      <AppText variant="small" tone={tone} style={styles.text}>
        {text}
      </AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} compact variant="text" {...action} />
        ))}
      </View>
    </View>
  );
}

/** The reason that a message is unsent, with the actions that apply. */
export function UnsentNote({ item }: { item: Unsent }) {
  const { t } = useTranslation();
  const { outbox, stores } = useClient();
  const hold = useMediaHold();
  const { clientId, state, failure } = item;

  if (state === 'failed') {
    return (
      <Note
        tone="danger"
        text={errorText(failure)}
        actions={[
          {
            icon: 'refresh',
            label: t('comms.message.retry'),
            onPress: () => outbox.retry(clientId),
          },
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            onPress: () => outbox.remove(clientId),
          },
        ]}
      />
    );
  }
  if (hold && needsUpload(item) && !item.sendNow) {
    const sendNow = {
      label: t('comms.message.sendNow'),
      onPress: () => outbox.sendNow(clientId),
    };
    const always = {
      label: t('comms.message.alwaysMetered'),
      onPress: () => stores.settings.setState({ mediaOnMetered: true }),
    };
    return (
      <Note
        text={t(`comms.message.hold.${hold}`)}
        actions={hold === 'metered' ? [always, sendNow] : [sendNow]}
      />
    );
  }
  if (state === 'queued' && failure?.reason === 'storage_full') {
    return <Note tone="warning" text={t('comms.message.serverFull')} />;
  }
  return item.attempts > 1 ? (
    <Note text={t('comms.message.stillTrying')} />
  ) : null;
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-end', marginTop: space.xs },
  text: { marginLeft: size.touch, textAlign: 'right' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -space.sm,
  },
});

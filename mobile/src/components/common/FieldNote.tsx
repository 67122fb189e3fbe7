import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);
  if (error) {
    return (
      <View role="alert" style={styles.error}>
        <Icon name="error" size={18} tone="danger" />
        <AppText variant="small" tone="danger" style={styles.text}>
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="small" tone="muted">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { space, themedStyles } from '../../theme';
import { SearchBox } from '../common';
import { ConversationList } from '../comms/ConversationList';
import { NewButton } from '../comms/NewButton';
import { useGoTo } from '../comms/useGoTo';

interface CommsPaneProps {
  selectedId: string | undefined;
  style: StyleProp<ViewStyle>;
}

export function CommsPane({ selectedId, style }: CommsPaneProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const goTo = useGoTo();
  const [query, setQuery] = useState('');

  return (
    <View
      role="region"
      aria-label={t('comms.title')}
      style={[styles.pane, style]}
    >
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchBox
            label={t('comms.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <NewButton compact />
      </View>
      <ConversationList
        dense
        query={query}
        selectedId={selectedId}
        onOpen={({ id }) => {
          setQuery('');
          goTo.conversation(id);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pane: { overflow: 'hidden', backgroundColor: colors.card },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  search: { flex: 1 },
}));

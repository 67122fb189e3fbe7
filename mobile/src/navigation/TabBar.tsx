import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Icon,
  Touchable,
  type IconName,
} from '../components/common';
import { ReadinessPrompt } from '../components/settings/ReadinessPrompt';
import { useUnreadCount } from '../hooks/useConversations';
import { radius, readableColumn, space, themedStyles } from '../theme';
import type { TabParams } from '../types/navigation';

type TabName = keyof TabParams;

const icons: Record<TabName, IconName> = {
  Map: 'map',
  Comms: 'forum',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ReadinessPrompt />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            selected={index === state.index}
            unread={name === 'Comms' ? unread : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  unread: number;
  onPress(): void;
}

function TabButton({ name, selected, unread, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tab = t(`common.tabs.${name}`);
  const tone = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={
        unread > 0 ? t('common.tabUnread', { tab, count: unread }) : tab
      }
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icons[name]} size={26} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {tab}
      </AppText>
      <View style={[styles.underline, selected && styles.underlined]} />
      <Badge count={unread} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  label: { fontWeight: '600' },
  underline: { width: 40, height: 3, borderRadius: radius.round },
  underlined: { backgroundColor: colors.primary.solid },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 6 },
}));

import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { space, themedStyles } from '../../theme';
import { AppText, IconButton, Logo } from '../common';
import { breakpoints, sidebarWidth, topBarHeight } from './dimensions';
import { SidebarLink, type SidebarItem } from './SidebarLink';

export function Sidebar({ items }: { items: SidebarItem[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { stores } = useClient();
  const { width } = useWindowDimensions();
  const isCollapsed =
    useStoreOf('settings', state => state.sidebarCollapsed) ??
    width < breakpoints.large;

  return (
    <View
      role="navigation"
      aria-label={t('desk.sidebar.label')}
      style={[styles.sidebar, isCollapsed && styles.collapsed]}
    >
      <View style={styles.brand}>
        <Logo size={44} />
        {!isCollapsed && (
          <AppText variant="title" tone="primary" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </AppText>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {items.map(item => (
          <SidebarLink key={item.href} {...item} isCollapsed={isCollapsed} />
        ))}
      </ScrollView>
      <IconButton
        icon={
          isCollapsed
            ? 'keyboard-double-arrow-right'
            : 'keyboard-double-arrow-left'
        }
        tone="neutral"
        label={t(isCollapsed ? 'desk.sidebar.expand' : 'desk.sidebar.collapse')}
        onPress={() =>
          stores.settings.setState({ sidebarCollapsed: !isCollapsed })
        }
        style={styles.toggle}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  sidebar: {
    width: sidebarWidth.expanded,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  collapsed: { width: sidebarWidth.collapsed },
  brand: {
    height: topBarHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 18,
  },
  links: { gap: space.xs, padding: space.sm },
  toggle: { marginHorizontal: space.lg, marginVertical: space.sm },
}));

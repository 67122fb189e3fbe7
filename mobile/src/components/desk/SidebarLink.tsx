import { useLinkProps, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme';
import { AppText, Badge, Icon, type IconName } from '../common';

export interface SidebarItem {
  label: string;
  icon: IconName;
  href: string;
  action: NavigationAction;
  isActive: boolean;
  unreadCount?: number;
}

interface SidebarLinkProps extends SidebarItem {
  isCollapsed: boolean;
}

export function SidebarLink({
  label,
  icon,
  href,
  action,
  isActive,
  unreadCount = 0,
  isCollapsed,
}: SidebarLinkProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const linkProps = useLinkProps({ href, action });
  const [isHovered, setHovered] = useState(false);
  const tone = isActive ? 'primary' : 'muted';

  return (
    <Pressable
      {...linkProps}
      aria-current={isActive ? 'page' : undefined}
      aria-label={
        unreadCount > 0
          ? t('common.tabUnread', { tab: label, count: unreadCount })
          : label
      }
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        styles.link,
        isCollapsed && styles.collapsed,
        isHovered && styles.hovered,
        isActive && styles.active,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText
        variant={isCollapsed ? 'caption' : 'label'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isCollapsed ? 1.1 : 1.5}
        style={!isCollapsed && styles.label}
      >
        {label}
      </AppText>
      <Badge count={unreadCount} style={isCollapsed && styles.cornerBadge} />
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  collapsed: {
    minHeight: size.header,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 0,
  },
  hovered: { backgroundColor: colors.hover },
  active: { backgroundColor: colors.selected },
  pressed: { backgroundColor: colors.pressed },
  label: { flex: 1 },
  cornerBadge: { position: 'absolute', top: 2, left: '50%', marginLeft: 4 },
}));

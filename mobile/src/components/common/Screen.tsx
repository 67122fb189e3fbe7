import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from '../../hooks/useDesk';
import { readableColumn, space, themedStyles } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';

/** What must be seen on every screen, drawn under its header. */
export const ScreenNotices = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /**
   * `scroll` is a padded, spaced and scrolling column of readable width. `column` has only the
   * width, for a list that scrolls itself. `full` runs from edge to edge.
   */
  layout?: 'scroll' | 'column' | 'full';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a short `scroll` screen: on the desk, `footer` follows the content. */
  inlineFooterOnDesk?: boolean;
  /** Set when `children` end in a card-coloured bar, whose colour then fills the bottom inset. */
  hasBottomBar?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  layout = 'scroll',
  footer,
  inlineFooterOnDesk,
  hasBottomBar,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const notices = useContext(ScreenNotices);
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const isFooterInline = useIsDesk() && inlineFooterOnDesk;
  const hasFixedFooter = !!footer && !isFooterInline;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that space is not needed twice.
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {!!header && notices}
      {layout === 'scroll' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
          {isFooterInline && footer}
        </ScrollView>
      ) : (
        <View style={[styles.fill, layout === 'column' && readableColumn]}>
          {children}
        </View>
      )}
      <View
        style={[
          hasBottomBar && styles.bottomBar,
          hasFixedFooter && styles.footer,
          { paddingBottom: bottom },
        ]}
      >
        {hasFixedFooter && (
          <View style={styles.footerContent}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { ...readableColumn, flexGrow: 1, gap: space.lg, padding: space.lg },
  bottomBar: { backgroundColor: colors.card },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));

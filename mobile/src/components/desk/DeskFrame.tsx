import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { ScreenNotices } from '../common';
import { DutyBanner } from '../duty/DutyBanner';
import { ReadinessPrompt } from '../settings/ReadinessPrompt';
import { AlertBar } from './AlertBar';
import { TopBar } from './TopBar';

const zeroInsets = { top: 0, right: 0, bottom: 0, left: 0 };

interface DeskFrameProps {
  /** When false, `children` fill the window. They keep their state when it changes. */
  isEnabled: boolean;
  sidebar: ReactNode;
  /** Rendered once under the top bar when enabled, and otherwise by each screen. */
  notices: ReactNode;
  children: ReactNode;
}

/** The parts of the desk that surround every page. */
export function DeskFrame({
  isEnabled,
  sidebar,
  notices,
  children,
}: DeskFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <KeyboardAvoidingView
      enabled={isEnabled}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={[styles.frame, isEnabled && safeAreaPadding]}>
        {isEnabled && sidebar}
        <View style={styles.fill}>
          {isEnabled && (
            <>
              <TopBar />
              {notices}
              <DutyBanner />
              <AlertBar />
            </>
          )}
          <SafeAreaInsetsContext value={isEnabled ? zeroInsets : insets}>
            <ScreenNotices value={isEnabled ? null : notices}>
              {children}
            </ScreenNotices>
          </SafeAreaInsetsContext>
          {isEnabled && <ReadinessPrompt />}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
}));

import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { maxFontScale } from '../../theme';
import { MaxFontScaleContext } from './FontScaleLimit';
import { Toasts } from './Toasts';
import { useIsLayerShown } from './useIsLayerShown';

interface LayerProps {
  /** The dialog's accessible name. */
  label: string;
  /** For alerts. Other layers that mount meanwhile wait until it has unmounted. */
  urgent?: boolean;
  /** Android's back button, the Escape key or VoiceOver's escape gesture. */
  onClose?(): void;
  children: ReactNode;
}

/**
 * Covers the window for as long as it is mounted, above every layer mounted before it.
 * iOS presents only one `Modal` or system picker at a time, which would let an open sheet keep
 * an alert off the screen, so there it is an overlay on the window. That overlay also covers
 * iOS's pickers and share sheet: unmount the layer before opening one.
 */
export function Layer({
  label,
  urgent = false,
  onClose,
  children,
}: LayerProps) {
  const isShown = useIsLayerShown(urgent);
  if (!isShown) {
    return null;
  }
  // A layer that a header opens must not inherit the header's font scale limit.
  const content = (
    <MaxFontScaleContext value={maxFontScale.content}>
      {children}
      {/* A toast must not cover an alert. */}
      {!urgent && <Toasts />}
    </MaxFontScaleContext>
  );
  if (Platform.OS === 'ios') {
    return (
      <WindowLayer label={label} onClose={onClose}>
        {content}
      </WindowLayer>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      {content}
    </Modal>
  );
}

function WindowLayer({ label, onClose, children }: LayerProps) {
  // The keyboard has a window of its own, which would cover the layer's buttons. A layout effect
  // runs before an `autoFocus` input of the layer takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

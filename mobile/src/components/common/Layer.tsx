import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface LayerProps {
  /** The dialog's accessible name. */
  label: string;
  /** Android's back button, the Escape key or VoiceOver's escape gesture. */
  onClose?(): void;
  children: ReactNode;
}

/**
 * Covers the window for as long as it is mounted, above every layer mounted before it.
 * iOS presents only one `Modal` or system picker at a time, which would let an open sheet keep
 * an alert off the screen, so there it is an overlay on the window.
 */
export function Layer({ label, onClose, children }: LayerProps) {
  if (Platform.OS === 'ios') {
    return (
      <WindowLayer label={label} onClose={onClose}>
        {children}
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
      {children}
    </Modal>
  );
}

function WindowLayer({ label, onClose, children }: LayerProps) {
  // The keyboard has a window of its own, which would cover the layer's buttons.
  useEffect(() => Keyboard.dismiss(), []);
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

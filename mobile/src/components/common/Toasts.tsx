import { without } from 'es-toolkit';
import { useEffect, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { errorText } from '../../api/errors';
import { shadow, size, space, type Tone } from '../../theme';
import { Banner } from './Banner';
import { FontScaleLimit } from './FontScaleLimit';

interface ToastState {
  toast: { text: string; tone: Tone; expiresAt: number } | null;
  /** The mounted `Toasts` components, topmost last. */
  hostIds: string[];
}

const toastStore = createStore<ToastState>(() => ({
  toast: null,
  hostIds: [],
}));

export function showToast(text: string, tone: Tone = 'success'): void {
  const expiresAt = Date.now() + (tone === 'success' ? 2500 : 6000);
  toastStore.setState({ toast: { text, tone, expiresAt } });
}

export const showError = (error: unknown): void =>
  showToast(errorText(error), 'danger');

const config: ToastConfig = {
  notice: ({
    isVisible,
    text1 = '',
    props,
  }: ToastConfigParams<{ tone: Tone }>) => (
    <View style={styles.frame}>
      {isVisible && (
        <FontScaleLimit>
          <Banner title={text1} tone={props.tone} style={shadow.lg} />
        </FontScaleLimit>
      )}
    </View>
  ),
};

function registerHost(hostId: string) {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    toastStore.setState(({ hostIds }) => ({
      hostIds: without(hostIds, hostId),
    }));
}

/**
 * The app and each `Layer` mount one, because a layer covers everything outside it.
 * Only the topmost draws the toast, which moves when a layer opens or closes.
 */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const hostId = useId();
  const toast = useStore(toastStore, state =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useLayoutEffect(() => registerHost(hostId), [hostId]);
  useEffect(() => {
    if (toast) {
      Toast.show({
        type: 'notice',
        text1: toast.text,
        props: { tone: toast.tone },
        visibilityTime: toast.expiresAt - Date.now(),
        onHide: () => toastStore.setState({ toast: null }),
      });
    }
  }, [toast]);

  return (
    toast && <Toast config={config} topOffset={top + size.header + space.sm} />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: size.form, paddingHorizontal: space.lg },
});

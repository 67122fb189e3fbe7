import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { errorText } from '../../api/errors';
import { shadow, size, space, type Tone } from '../../theme';
import { Banner } from './Banner';

export function showToast(text: string, tone: Tone = 'success'): void {
  Toast.show({
    type: 'notice',
    text1: text,
    props: { tone },
    visibilityTime: tone === 'success' ? 2500 : 6000,
  });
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
        <Banner title={text1} tone={props.tone} style={shadow.lg} />
      )}
    </View>
  ),
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + size.header + space.sm} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: size.form, paddingHorizontal: space.lg },
});

import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** The test renderer has no layout pass, so this reports the window size to every `onLayout`. */
export async function emitLayout() {
  const { width, height } = Dimensions.get('window');
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
    persist() {},
  };
  const views = screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  await act(async () => views.forEach(view => view.props.onLayout(event)));
}

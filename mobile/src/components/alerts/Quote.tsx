import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common';

/** The words that a question is about. */
export function Quote({ text }: { text: string }) {
  return (
    <View style={useStyles().quote}>
      <AppText numberOfLines={6}>{text}</AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  quote: {
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));

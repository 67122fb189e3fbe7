import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { SectionLabel } from '../common';

interface RuledRowProps {
  /** Goes above the first row. */
  heading: string;
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a headed, ruled card, for a virtual list, whose rows have no common parent. */
export function RuledRow({ heading, first, last, children }: RuledRowProps) {
  const styles = useStyles();
  return (
    <View>
      {first && (
        <View style={styles.heading}>
          <SectionLabel>{heading}</SectionLabel>
        </View>
      )}
      <View style={[styles.row, first && styles.first, last && styles.last]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));

import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function SectionLabel({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      style={styles.aside}
    >
      {children}
    </AppText>
  );
}

function Rule() {
  return <View style={useStyles().rule} />;
}

/** A padded part of a section, for fields and buttons among its rows. */
export function SectionBody({ children }: { children: ReactNode }) {
  return <View style={useStyles().body}>{children}</View>;
}

interface SectionProps {
  title?: string;
  /** Small print under the card. */
  note?: string;
  children: ReactNode;
}

/** A headed card with a rule between its children. */
export function Section({ title, note, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!title && <SectionLabel>{title}</SectionLabel>}
      <Card flush role="group" aria-label={title}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <View key={child.key}>
              {index > 0 && <Rule />}
              {child}
            </View>
          ))}
      </Card>
      {!!note && (
        <AppText variant="small" tone="muted" style={styles.aside}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  section: { gap: space.sm, paddingBottom: space.xs },
  body: { gap: space.lg, padding: space.lg },
  aside: { paddingHorizontal: space.xs },
  rule: { height: 1, backgroundColor: colors.border },
}));

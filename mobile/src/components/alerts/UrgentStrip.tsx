import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  radius,
  readableColumn,
  size,
  space,
  useTheme,
  type Tone,
} from '../../theme';
import {
  AppText,
  FontScaleLimit,
  Icon,
  Touchable,
  type Action,
  type IconName,
} from '../common';

interface UrgentStripProps {
  tone: Tone;
  icon: IconName;
  overline: string;
  title: string;
  action?: Action;
}

/** A solid band under the header, for what its reader must not miss. */
export function UrgentStrip({
  tone,
  icon,
  overline,
  title,
  action,
}: UrgentStripProps) {
  const { solid, onSolid } = useTheme().colors[tone];
  useAnnouncement(`${overline}. ${title}`);
  return (
    <View role="alert" aria-label={overline} style={{ backgroundColor: solid }}>
      <FontScaleLimit>
        <View style={styles.strip}>
          <Icon name={icon} color={onSolid} />
          <View style={styles.text}>
            <AppText variant="badge" color={onSolid}>
              {overline}
            </AppText>
            <AppText variant="cardTitle" color={onSolid} numberOfLines={3}>
              {title}
            </AppText>
          </View>
          {action && (
            <Touchable
              onPress={action.onPress}
              style={[styles.action, { borderColor: onSolid }]}
            >
              <AppText variant="label" color={onSolid}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  action: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
});

import type { Member } from '@turnout/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgencies } from '../../hooks/useOrg';
import { radius, shadow, space, themedStyles, useTheme } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { HeroRings } from '../auth/HeroRings';
import { AppText, Avatar, RolePill } from '../common';

interface PersonHeroProps {
  person: Pick<Member, 'displayName' | 'callsign' | 'agencyId' | 'role'>;
  /** Lines of small print. */
  details: string[];
  /** Sits in the top corner. */
  corner?: ReactNode;
}

export function PersonHero({ person, details, corner }: PersonHeroProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const agency = useAgencies()[person.agencyId ?? ''];
  const unit = joinDetails(person.callsign, agency?.name);

  return (
    <View style={styles.hero}>
      <HeroRings>
        <View style={styles.ring}>
          <Avatar name={person.displayName} color={agency?.color} size={76} />
        </View>
      </HeroRings>
      <View style={styles.words}>
        <AppText variant="title" color={colors.onHero} centred>
          {person.displayName}
        </AppText>
        {!!unit && (
          <AppText color={colors.onHero} centred>
            {unit}
          </AppText>
        )}
      </View>
      <RolePill role={person.role} />
      {details.length > 0 && (
        <AppText
          selectable
          variant="small"
          color={colors.onHeroMuted}
          centred
          style={styles.words}
        >
          {details.join('\n')}
        </AppText>
      )}
      <View style={styles.corner}>{corner}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  hero: {
    ...shadow.md,
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.hero,
  },
  ring: {
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.onHero,
  },
  words: { alignSelf: 'stretch' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
}));

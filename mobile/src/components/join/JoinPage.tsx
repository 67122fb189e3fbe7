import { StyleSheet } from 'react-native';
import { useActiveOrgId } from '../../hooks/useOrg';
import { size, space } from '../../theme';
import { HeroPage, type HeroPageProps } from '../auth/HeroPage';
import { AppText, Card, Header, Screen } from '../common';

/** A `HeroPage` for a user with no organization, otherwise a `Screen` with its urgent notices. */
export function JoinPage(props: HeroPageProps) {
  const activeOrgId = useActiveOrgId();
  if (!activeOrgId) {
    return <HeroPage {...props} />;
  }
  const { title, body, onBack, children } = props;
  return (
    <Screen header={<Header title={title} onLeave={onBack} />}>
      <Card style={styles.card}>
        <AppText tone="muted">{body}</AppText>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    gap: space.lg,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MaydayButton } from '../../components/alerts/MaydayButton';
import { OpenAlerts } from '../../components/alerts/OpenAlerts';
import { Header, Screen } from '../../components/common';
import { ConversationList } from '../../components/comms/ConversationList';
import { NewButton } from '../../components/comms/NewButton';
import { DutyBanner } from '../../components/duty/DutyBanner';
import { DutyToggle } from '../../components/duty/DutyToggle';
import { useMembership } from '../../hooks/useOrg';
import { space } from '../../theme';

export function CommsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orgName = useMembership()?.orgName;
  return (
    <Screen
      layout="column"
      header={
        <Header
          leading="none"
          title={t('comms.title')}
          subtitle={orgName}
          right={<DutyToggle />}
        />
      }
    >
      <DutyBanner />
      <ConversationList
        pinned={<OpenAlerts />}
        onOpen={({ id }) =>
          navigation.navigate('Conversation', { conversationId: id })
        }
      />
      <View style={styles.floating}>
        <MaydayButton />
        <NewButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    alignItems: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
});

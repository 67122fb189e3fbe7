import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGoTo } from '../components/comms/useGoTo';
import { useClient, useStoreOf } from '../hooks/useClient';

/** Navigates to the target of a tapped notification. An unanswered alert's overlay opens independently. */
export function NotificationTaps() {
  const { taps } = useClient();
  const navigation = useNavigation();
  const openConversation = useEffectEvent(useGoTo().conversation);
  const waiting = useStoreOf('notifications', state => state.tap);

  useEffect(() => {
    const target = waiting && taps.take();
    if (target?.conversationId) {
      openConversation(target.conversationId);
    } else if (target?.alertId) {
      navigation.navigate('Roster', { alertId: target.alertId });
    } else if (target) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Comms' }));
    }
  }, [navigation, taps, waiting]);

  return null;
}

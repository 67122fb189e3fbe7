import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClient, useStoreOf } from '../hooks/useClient';

/** Navigates to the target of a tapped notification. An unanswered alert's overlay opens independently. */
export function NotificationTaps() {
  const { taps } = useClient();
  const navigation = useNavigation();
  const waiting = useStoreOf('notifications', state => state.tap);

  useEffect(() => {
    const target = waiting && taps.take();
    if (target?.conversationId) {
      navigation.navigate('Conversation', {
        conversationId: target.conversationId,
      });
    } else if (target?.alertId) {
      navigation.navigate('Roster', { alertId: target.alertId });
    } else if (target) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Comms' }));
    }
  }, [navigation, taps, waiting]);

  return null;
}

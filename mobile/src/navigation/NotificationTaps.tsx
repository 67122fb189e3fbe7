import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClient, useStoreOf } from '../hooks/useClient';

/** Follows a tap on a notification. An alert needs no more than that: its overlay shows by itself. */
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
    } else if (target) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Comms' }));
    }
  }, [navigation, taps, waiting]);

  return null;
}

import { useState } from 'react';
import { useStoreOf } from '../hooks/useClient';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { SignedInStack } from './SignedInStack';
import { SignInStack } from './SignInStack';
import { useHeldLink } from './useHeldLink';

export function RootNavigator() {
  const phase = useStoreOf('session', state => state.phase);
  const named = useStoreOf('session', state => !!state.user?.displayName);
  const admitted = phase === 'signedIn' && named;
  const getFirstLink = useHeldLink(admitted);
  const [usedBefore, setUsedBefore] = useState(false);
  if (admitted && !usedBefore) {
    setUsedBefore(true);
  }

  if (phase === 'loading') {
    return <SplashScreen />;
  }
  return admitted ? (
    <SignedInStack getFirstLink={getFirstLink} />
  ) : (
    <SignInStack signedIn={phase === 'signedIn'} forgetAddress={usedBefore} />
  );
}

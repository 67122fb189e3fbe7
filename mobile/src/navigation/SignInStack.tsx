import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FirstRunScreen } from '../screens/auth/FirstRunScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { StackParams } from '../types/navigation';
import { Container } from './Container';

const Stack = createNativeStackNavigator<StackParams>();

const toRootAddress = {
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => '/',
};

interface SignInStackProps {
  signedIn: boolean;
  /** A browser's address is kept for after sign-in, unless it is where the last user left off. */
  forgetAddress: boolean;
}

export function SignInStack({ signedIn, forgetAddress }: SignInStackProps) {
  return (
    <Container linking={forgetAddress ? toRootAddress : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </Container>
  );
}

import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/signin/SignInScreen';
import { useAccount, useSession } from '../stores/session';
import { AppStack } from './AppStack';
import { deferredScreen } from './deferredScreen';

const ProfileSetupScreen = deferredScreen('ProfileSetupScreen');

/** Sign-in and profile setup stand outside the navigator, so a link that opened the app waits for them. */
export function Entrance(): ReactNode {
  const { launched, token, expired } = useSession();
  const user = useAccount((account) => account.user);
  if (!launched) return null;
  // Deleting the account first looks like an expired session, whose address the form must then forget.
  if (!token || !user) return <SignInScreen key={String(expired)} />;
  return user.name && user.birthday ? <AppStack /> : <ProfileSetupScreen />;
}

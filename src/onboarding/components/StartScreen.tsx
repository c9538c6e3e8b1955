import { accountState } from "@/account/accountState";
import { SignedOutScreen } from "@/onboarding/components/SignedOutScreen";
import { WelcomeScreen } from "@/onboarding/components/WelcomeScreen";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

/** A stored user without tokens means that the server refused the refresh token. */
export function StartScreen() {
  const { user } = useStoreSnapshot(accountState);
  return user ? <SignedOutScreen hasEmail={user.email !== null} /> : <WelcomeScreen />;
}

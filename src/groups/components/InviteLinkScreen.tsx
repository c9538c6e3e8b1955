import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { useIsSignedIn } from "@/account/accountState";
import { setPendingInvite } from "@/groups/invites";

/** Is outside the signed-in routes, so that the code is kept through onboarding. */
export function InviteLinkScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    // `replace` would mount a second copy of a layout that is already in the stack.
    router.dismissTo(isSignedIn ? "/groups" : "/onboarding");
    setPendingInvite(code);
  }, [code, isSignedIn]);

  return null;
}

import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { useIsPro } from "@/account/accountState";
import { GuidanceScreen } from "@/guidance/components/GuidanceScreen";
import { type Destination, setDestination } from "@/guidance/guidanceState";
import { lockState } from "@/guidance/positionLock";
import { parseRoutePosition } from "@/location/routePosition";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Paywall } from "@/subscription/components/Paywall";
import { NotFoundScreen } from "@/ui/NotFoundScreen";

function Navigation({ lat, lon, name }: Destination) {
  useEffect(() => setDestination({ lat, lon, name }), [lat, lon, name]);
  return <GuidanceScreen destination={{ lat, lon, name }} />;
}

/** Without a position in the route, this shows the position lock alone. */
export function NavigateScreen() {
  const params = useLocalSearchParams<{ lat?: string; lon?: string; name?: string }>();
  const position = parseRoutePosition(params);
  const isPro = useIsPro();
  const isLocked = useStoreSnapshot(lockState).lock !== null;

  // A lock outlives the subscription, so its controls must stay within reach.
  if (!isPro)
    return isLocked ? <GuidanceScreen destination={null} /> : <Paywall feature="navigation" />;
  if (position) return <Navigation {...position} name={params.name ?? ""} />;
  return params.lat || params.lon ? <NotFoundScreen /> : <GuidanceScreen destination={null} />;
}

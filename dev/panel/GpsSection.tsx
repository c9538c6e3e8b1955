import { computeDestinationPoint } from "geolib";
import { useState } from "react";

import { accountState } from "@/account/accountState";
import { guidanceState } from "@/guidance/guidanceState";
import { fixHistory } from "@/location/locationFeed";
import type { Position } from "@/map/camera";
import type { FakeLocation } from "@/test/fakes/FakeLocation";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { SwitchRow } from "@/ui/SwitchRow";
import { showToast } from "@/ui/Toast";

const BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
const STEP_M = 40;
const ACCURACY_M = { good: 5, weak: 100 };

function stepPosition(location: FakeLocation, bearingDeg: number): void {
  const { latitude, longitude } = computeDestinationPoint(location.position, STEP_M, bearingDeg);
  location.turnTo(bearingDeg);
  location.moveTo(latitude, longitude);
}

function jumpToPosition(location: FakeLocation, position: Position | null): void {
  if (!position) return showToast("There is no such position yet.", "warning");
  // Without this the app would reject the move as an impossible jump.
  fixHistory.latestFix = null;
  location.moveTo(position.lat, position.lon);
}

export function GpsSection({ location }: { location: FakeLocation }) {
  const [receiver, setReceiver] = useState({
    accuracyM: location.accuracyM,
    hasSignal: location.hasSignal,
  });

  function updateReceiver(change: Partial<typeof receiver>): void {
    Object.assign(location, change);
    setReceiver({ ...receiver, ...change });
  }

  return (
    <ListSection title="GPS">
      {Object.entries(BEARINGS).map(([direction, bearingDeg]) => (
        <ListRow
          key={direction}
          title={`Move ${STEP_M} m ${direction}`}
          onPress={() => stepPosition(location, bearingDeg)}
        />
      ))}
      <ListRow
        title="Jump to the home area"
        onPress={() => jumpToPosition(location, accountState.homeArea)}
      />
      <ListRow
        title="Jump to the navigation's destination"
        onPress={() => jumpToPosition(location, guidanceState.destination)}
      />
      <SwitchRow
        title="Weak signal"
        value={receiver.accuracyM === ACCURACY_M.weak}
        onChange={(isWeak) => updateReceiver({ accuracyM: ACCURACY_M[isWeak ? "weak" : "good"] })}
      />
      <SwitchRow
        title="No signal"
        value={!receiver.hasSignal}
        onChange={(isLost) => updateReceiver({ hasSignal: !isLost })}
      />
    </ListSection>
  );
}

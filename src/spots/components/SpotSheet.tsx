import { type ComponentProps, useState } from "react";
import { View } from "react-native";

import type { Position } from "@/map/camera";
import { MapSheet } from "@/map/components/MapSheet";
import type { SpotReading } from "@/map/spotReadings";
import { SpotActions } from "@/spots/components/SpotActions";
import { SpotDetails } from "@/spots/components/SpotDetails";
import { SpotSummary } from "@/spots/components/SpotSummary";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface Props extends Omit<ComponentProps<typeof MapSheet>, "children"> {
  reading: SpotReading;
  time: number;
  ownPosition: Position | null;
}

export function SpotSheet({ reading, time, ownPosition, ...sheetProps }: Props) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = (
    <View style={styles.details}>
      <SpotDetails key={reading.spot.id} spot={reading.spot} time={time} isVisible={isExpanded} />
    </View>
  );
  return (
    <MapSheet
      {...sheetProps}
      details={details}
      footer={<SpotActions spot={reading.spot} />}
      onExpandedChange={setIsExpanded}
    >
      <SpotSummary
        reading={reading}
        ownPosition={ownPosition}
        onShowForecast={isExpanded ? undefined : () => sheetProps.ref.current?.expand()}
      />
    </MapSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.background,
  },
}));

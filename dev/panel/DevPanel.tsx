import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { useState } from "react";
import { Modal, ScrollView } from "react-native";

import { addDemoGroup } from "@/dev/demoGroup";
import { addDemoLogbook } from "@/dev/demoLogbook";
import { advanceClock, setAirplaneMode, setClockOffset, signInAsTestLogin } from "@/dev/devActions";
import { devServices, fakeBilling } from "@/dev/devServices";
import { devState } from "@/dev/devState";
import { GpsSection } from "@/dev/panel/GpsSection";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { FakeLocation } from "@/test/fakes/FakeLocation";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { SwitchRow } from "@/ui/SwitchRow";

export function DevPanel() {
  const styles = useStyles();
  const { clockOffsetMs, isAirplaneMode } = useStoreSnapshot(devState);
  const [isOpen, setIsOpen] = useState(false);
  const { location } = devServices;
  const closePanel = () => setIsOpen(false);
  const createRow = (title: string, runAction: () => unknown) => (
    <ListRow
      key={title}
      title={title}
      onPress={() => {
        runAction();
        closePanel();
      }}
    />
  );

  return (
    <>
      <IconButton
        icon="wrench"
        label="Dev panel"
        size={28}
        style={styles.handle}
        isFloating
        onPress={() => setIsOpen(true)}
      />
      <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Button label="Close" onPress={closePanel} />
          <ListSection title="Connectivity">
            <SwitchRow title="Airplane mode" value={isAirplaneMode} onChange={setAirplaneMode} />
          </ListSection>
          <ListSection title={`Clock: ${clockOffsetMs / millisecondsInHour} h ahead`}>
            {createRow("Advance 1 hour", () => advanceClock(millisecondsInHour))}
            {createRow("Advance 1 day", () => advanceClock(millisecondsInDay))}
            {createRow("Advance 15 days", () => advanceClock(15 * millisecondsInDay))}
            {createRow("Reset", () => setClockOffset(0))}
          </ListSection>
          {location instanceof FakeLocation && <GpsSection location={location} />}
          <ListSection title="Test logins">
            {createRow("Free angler", () => signInAsTestLogin("free"))}
            {createRow("Pro angler", () => signInAsTestLogin("pro"))}
            {createRow("Add a demo logbook to this account", () => addDemoLogbook())}
            {createRow("Add a demo group to this account", addDemoGroup)}
          </ListSection>
          <ListSection title="Next purchase">
            {createRow("Is cancelled", () =>
              Object.assign(fakeBilling, { nextOutcome: "cancelled" }),
            )}
            {createRow("Fails", () => Object.assign(fakeBilling, { nextOutcome: "failed" }))}
          </ListSection>
        </ScrollView>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: { position: "absolute", top: "45%", left: -6, opacity: 0.7 },
  panel: { backgroundColor: colors.background },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingVertical: 64 },
}));

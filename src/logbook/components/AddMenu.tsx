import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

const ENTRIES = [
  { name: "catch", icon: "camera-outline", path: "/catches/new" },
  { name: "plan", icon: "calendar-clock", path: "/sessions/plan" },
  { name: "pastTrip", icon: "history", path: "/sessions/edit" },
] as const;

export function AddMenu() {
  const { t } = useTranslation(["logbook", "common"]);
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="plus" label={t("add.title")} onPress={() => setIsOpen(true)} />
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        animationType="fade"
        onRequestClose={closeMenu}
      >
        <Pressable accessible={false} style={[styles.scrim, { paddingBottom }]} onPress={closeMenu}>
          <ListSection>
            {ENTRIES.map(({ name, icon, path }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`add.${name}`)}
                onPress={() => {
                  closeMenu();
                  router.push(path);
                }}
              />
            ))}
          </ListSection>
          <Button variant="secondary" label={t("common:actions.cancel")} onPress={closeMenu} />
        </Pressable>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: "flex-end",
    gap: SPACING.sm,
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
  },
}));

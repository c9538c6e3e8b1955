import { type Href, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import type { IconName } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

interface Props {
  icon: IconName;
  label: string;
  entries: { title: string; icon: IconName; path: Href }[];
}

/** Opens a list of links at the bottom of the screen. */
export function LinkMenu({ icon, label, entries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        animationType="fade"
        onRequestClose={closeMenu}
      >
        <Pressable accessible={false} style={[styles.scrim, { paddingBottom }]} onPress={closeMenu}>
          <ListSection>
            {entries.map(({ path, ...row }) => (
              <ListRow
                key={row.title}
                {...row}
                onPress={() => {
                  closeMenu();
                  router.push(path);
                }}
              />
            ))}
          </ListSection>
          <Button variant="secondary" label={t("actions.cancel")} onPress={closeMenu} />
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

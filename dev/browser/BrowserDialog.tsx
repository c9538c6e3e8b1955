import { Modal, ScrollView, View } from "react-native";
import { proxy, ref } from "valtio";

import type { Confirmation, DialogService } from "@/services/dialogs";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

type OpenDialog = Confirmation & { resolve: (isConfirmed: boolean) => void };

const dialogState = proxy<{ dialog: OpenDialog | null }>({ dialog: null });

export const browserDialogs: DialogService = {
  requestConfirmation: (confirmation) =>
    new Promise((resolve) => (dialogState.dialog = ref({ ...confirmation, resolve }))),
};

function answerDialog(isConfirmed: boolean): void {
  dialogState.dialog?.resolve(isConfirmed);
  dialogState.dialog = null;
}

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export function BrowserDialog() {
  const styles = useStyles();
  const { dialog } = useStoreSnapshot(dialogState);
  if (!dialog) return null;
  return (
    <Modal transparent>
      <View role="alertdialog" style={styles.scrim}>
        <Card style={styles.card}>
          <Text variant="section">{dialog.title}</Text>
          {!!dialog.message && (
            <ScrollView>
              <Text color="textMuted">{dialog.message}</Text>
            </ScrollView>
          )}
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? "danger" : "primary"}
            onPress={() => answerDialog(true)}
          />
          <Button label={dialog.cancelLabel} variant="text" onPress={() => answerDialog(false)} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", padding: SPACING.xxl, backgroundColor: colors.scrim },
  card: { flexShrink: 1 },
}));

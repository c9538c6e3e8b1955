import type { ComponentProps } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Screen } from "@/ui/Screen";

type Props = Omit<ComponentProps<typeof Screen>, "kind"> & { onClose: () => void };

/** A picker over a form, which keeps its state. It is open while it is rendered. */
export function ModalScreen(props: Props) {
  return (
    <Modal animationType="slide" statusBarTranslucent onRequestClose={props.onClose}>
      <SafeAreaProvider>
        <Screen kind="modal" {...props} />
      </SafeAreaProvider>
    </Modal>
  );
}

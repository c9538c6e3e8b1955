import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { getServices } from "@/services/services";

/** Sends a picture of the rendered preview to another app. A screen capture has no metadata. */
export async function exportCatchCard(viewRef: RefObject<View | null>): Promise<void> {
  // The native views apply the last React commit before the next frame.
  await new Promise(requestAnimationFrame);
  const base64 = await captureRef(viewRef, { format: "png", result: "base64" });
  const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await getServices().sharing.shareFile({ name: "leemark.png", mimeType: "image/png", content });
}

import type { ColorName } from "@/theme/palettes";
import type { IconName } from "@/ui/Icon";

export type Tone = "success" | "warning" | "danger" | "info" | "neutral";

/** A status colour always comes with its own symbol. */
export const TONES: Record<Tone, { color: ColorName; container: ColorName; icon: IconName }> = {
  success: { color: "success", container: "successContainer", icon: "check-circle" },
  warning: { color: "warning", container: "warningContainer", icon: "minus-circle" },
  danger: { color: "danger", container: "dangerContainer", icon: "close-circle" },
  info: { color: "primary", container: "primaryContainer", icon: "information" },
  neutral: { color: "textMuted", container: "border", icon: "help-circle" },
};

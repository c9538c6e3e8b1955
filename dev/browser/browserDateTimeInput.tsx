import type { DateTimeInputProps, DateTimeInputService } from "@/services/dateTimeInput";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { useColors, useThemeName } from "@/theme/theme";

function Input({ label, value, onChange }: DateTimeInputProps) {
  const colors = useColors();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={new Date(value).toISOString().slice(0, 16)}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber)}
      style={{
        boxSizing: "border-box",
        maxWidth: "100%",
        // The text of this input cannot wrap or shrink.
        textSizeAdjust: "100%",
        height: SIZE.touchTarget,
        paddingInline: SPACING.md,
        border: "none",
        borderRadius: RADIUS.pill,
        font: "600 15px Roboto, system-ui",
        color: colors.primary,
        background: colors.primaryContainer,
        colorScheme: useThemeName() === "light" ? "light" : "dark",
      }}
    />
  );
}

export const browserDateTimeInput: DateTimeInputService = { Input };

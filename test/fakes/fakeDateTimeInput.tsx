import { TextInput } from "react-native";

import type { DateTimeInputService } from "@/services/dateTimeInput";

/** A text field whose value is `YYYY-MM-DDTHH:mm`. */
export const fakeDateTimeInput: DateTimeInputService = {
  Input: ({ label, value, onChange }) => (
    <TextInput
      aria-label={label}
      value={new Date(value).toISOString().slice(0, 16)}
      onChangeText={(text) => onChange(Date.parse(`${text}Z`))}
    />
  ),
};

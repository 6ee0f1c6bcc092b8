import { calendarDateSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { DatePickerProps } from "../../../apps/mobile/src/adapters/datePicker";

export function FakeDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  function handleChangeText(text: string): void {
    if (calendarDateSchema.safeParse(text).success) {
      onSelect(text);
    }
  }

  return (
    <TextInput
      accessibilityLabel="Date (YYYY-MM-DD)"
      placeholder={value}
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingHorizontal: 12, borderWidth: 1, backgroundColor: "white", color: "black" },
});

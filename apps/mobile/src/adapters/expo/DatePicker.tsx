import { formatCalendarDate } from "@ottempera/domain";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Button, Platform, StyleSheet, View } from "react-native";

import type { DatePickerProps } from "../datePicker";

/** Uses the imperative API, because the component resets the open dialog whenever a callback prop changes. */
function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseISO(value),
      onValueChange: (_event, date) => handleSelect(formatCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [value]);

  return null;
}

/** Selects on confirmation, because the calendar also reports a new value while its month wheel turns. */
function IosDatePicker({ value, language, colorScheme, confirmLabel, onSelect }: DatePickerProps): ReactElement {
  const [displayedDate, setDisplayedDate] = useState(() => parseISO(value));

  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={displayedDate}
        locale={language}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setDisplayedDate(date)}
      />
      <Button title={confirmLabel} onPress={() => onSelect(formatCalendarDate(displayedDate))} />
    </View>
  );
}

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  container: { alignItems: "center" },
});

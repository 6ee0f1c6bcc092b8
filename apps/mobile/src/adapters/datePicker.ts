import type { CalendarDate, Language } from "@ottempera/domain";

/** The picker is mounted while it is open: as a dialog on Android, and as an inline calendar on iOS. */
export interface DatePickerProps {
  value: CalendarDate;
  language: Language;
  colorScheme: "light" | "dark";
  /** Label of the iOS button that selects the date on display; the Android dialog has its own. */
  confirmLabel: string;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

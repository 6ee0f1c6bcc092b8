import { useState, type ReactElement } from "react";

import { Chip } from "../ui";
import { OptionSheet, useSelectionText, type OptionSource } from "./OptionSheet";

interface FilterChipProps<Value extends string> {
  label: string;
  source: OptionSource;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A list filter with many choices. Tapping it opens them, or clears the current one. */
export function FilterChip<Value extends string>({
  label,
  source,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = useSelectionText(source, value === undefined ? [] : [value]);
  return (
    <>
      {value === undefined ? (
        <Chip label={label} icon="expand-more" isSelected={false} onPress={() => setIsOpen(true)} />
      ) : (
        <Chip label={valueText || label} icon="close" isSelected onPress={() => onChange(undefined)} />
      )}
      {isOpen && (
        <OptionSheet
          title={label}
          source={source}
          selectedValues={[]}
          onSelect={(selected) => onChange(selected as Value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

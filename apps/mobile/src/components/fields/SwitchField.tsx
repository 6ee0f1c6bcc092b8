import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Switch } from "../ui";
import type { FieldProps } from "./FieldFrame";

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field } = useController({ control, name });
  return <Switch label={label} description={hint} isOn={!!field.value} onChange={field.onChange} />;
}

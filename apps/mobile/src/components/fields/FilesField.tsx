import type { ReactElement } from "react";
import { useController, useFieldArray, type Control, type FieldValues } from "react-hook-form";

import type { StoredFile } from "../../adapters/files";
import type { FileSource } from "../../hooks/useFilePicker";
import type { ServerContext } from "../../services/context";
import { FileList } from "../attachments/FileList";
import { FilePickerButtons } from "../attachments/FilePickerButtons";
import { Column } from "../ui";
import { FieldFrame, type FieldProps } from "./FieldFrame";

/** The files of a record that is not saved yet. The value is a `StoredFile[]`, which the command passes to `attachFiles`. */
export function FilesField<Values extends FieldValues>({
  control,
  name,
  sources,
  ...labelProps
}: FieldProps<Values> & { sources: FileSource[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const files: StoredFile[] = field.value ?? [];
  // `append` reads the form's current value. Photos recovered at start can arrive before a restored draft has rendered.
  const { append } = useFieldArray<FieldValues>({ control: control as Control, name });
  const listedFiles = files.map((file) => ({
    ...file,
    key: file.relativeName,
    getUri: ({ adapters }: ServerContext) => Promise.resolve(adapters.files.getUri(file.relativeName)),
    onRemove: () => field.onChange(files.filter((otherFile) => otherFile !== file)),
  }));
  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <Column gap="sm">
        <FileList files={listedFiles} />
        <FilePickerButtons
          sources={sources}
          fileCount={files.length}
          onStored={(newFiles) => append(newFiles, { shouldFocus: false })}
        />
      </Column>
    </FieldFrame>
  );
}

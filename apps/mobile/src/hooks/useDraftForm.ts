import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { showToast } from "./toast";
import { useAccount } from "./useAccount";
import { useAppNavigation } from "./useAppNavigation";
import { useAsyncAction } from "./useCommand";
import { useLeaveConfirmation } from "./useLeaveConfirmation";
import { useSchemaForm } from "./useSchemaForm";
import { createContext, runCommand, type CommandContext } from "../services/context";
import { deleteDraft, findDraft, saveDraft, type DraftLocation } from "../services/drafts";

interface DraftFormOptions<Input extends FieldValues, Output, Base, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The record being edited, or null. It is stored with the draft, so a restored form keeps its original version. */
  baseRecord: Base;
  saveValues: (context: CommandContext, values: Output, baseRecord: Base) => Promise<Result>;
  /** Defaults to going back. */
  onSaved?: (result: Result) => void;
}

interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitForm: () => Promise<unknown>;
}

/** The form of a screen. Its edits survive the death of the process, and leaving with edits asks first. */
export function useDraftForm<Input extends FieldValues, Output, Base, Result>(
  options: DraftFormOptions<Input, Output, Base, Result>,
): DraftForm<Input, Output> {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const location: DraftLocation = { route: useRoute(), purpose: "form" };
  const form = useSchemaForm(options.schema, options.defaultValues);
  const [baseRecord, setBaseRecord] = useState(options.baseRecord);
  const isSavedRef = useRef(false);

  const readDraft = useEffectEvent(() =>
    findDraft<{ values: Input; baseRecord: Base }>(createContext(account), location),
  );
  const storeDraft = useEffectEvent(() =>
    saveDraft(createContext(account), location, { values: form.getValues(), baseRecord }),
  );
  useEffect(() => {
    void readDraft().then((draft) => {
      if (draft) {
        form.reset(draft.values, { keepDefaultValues: true });
        setBaseRecord(draft.baseRecord);
      }
    });
    // A reset reports no field name, so restoring a draft does not store it again.
    return form.subscribe({
      formState: { values: true },
      callback: ({ name }) => name && !isSavedRef.current && void storeDraft(),
    });
  }, [form]);

  useLeaveConfirmation(form.formState.isDirty, {
    isSaved: () => isSavedRef.current,
    onDiscard: () => deleteDraft(createContext(account), location),
  });

  // Edits that were undone by hand leave a draft behind, although there is nothing to confirm.
  const deleteUnchangedDraft = useEffectEvent(
    () => form.formState.isDirty || deleteDraft(createContext(account), location),
  );
  useEffect(() => navigation.addListener("beforeRemove", () => void deleteUnchangedDraft()), [navigation]);

  const saveAction = useAsyncAction(async (values: Output) => {
    if (isSavedRef.current) {
      return;
    }
    const result = await runCommand(account, async (context) => {
      await deleteDraft(context, location);
      return options.saveValues(context, values, baseRecord);
    });
    isSavedRef.current = true;
    (options.onSaved ?? (() => navigation.goBack()))(result);
  });

  return {
    form,
    submitForm: () =>
      form.handleSubmit(
        (values) => saveAction.run(values),
        () => showToast("error", t("common.validation.checkFields")),
      )(),
  };
}

import { recurrenceAnchorSchema, recurrenceSchema, type Activity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  ChecklistField,
  ChoiceField,
  DateField,
  IntegerField,
  OptionalTextField,
  SelectField,
  SwitchField,
  TextField,
} from "../../components/fields";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { findRecord, getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import {
  activityFormSchema,
  getDefaultValues,
  isDueDateChanged,
  saveActivityForm,
  type ActivityFormValues,
} from "./activityForm";

function ScheduleFields({ control }: { control: Control<ActivityFormValues, unknown, unknown> }): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const isRecurring = values.recurrence !== "none";
  const recurrenceOptions = recurrenceSchema.options.map((value) => ({
    value,
    label: t(`values.recurrence.${value}`),
  }));
  const anchorOptions = recurrenceAnchorSchema.options.map((value) => ({
    value,
    label: t(`values.recurrenceAnchor.${value}`),
  }));
  return (
    <>
      <DateField control={control} name="dueDate" label={t("activities.dueDate")} isRequired />
      {isDueDateChanged(values) && (
        <TextField control={control} name="reason" label={t("activities.dueDateReason")} isRequired multiline />
      )}
      {isDueDateChanged(values) && isRecurring && (
        <SwitchField control={control} name="moveSeries" label={t("activities.moveSeries")} />
      )}
      <ChoiceField control={control} name="recurrence" label={t("activities.recurrence")} options={recurrenceOptions} />
      {values.recurrence === "custom" && (
        <IntegerField control={control} name="intervalMonths" label={t("activities.intervalMonths")} isRequired />
      )}
      {isRecurring && (
        <SelectField
          control={control}
          name="recurrenceAnchor"
          label={t("activities.recurrenceAnchor")}
          source={anchorOptions}
        />
      )}
      {isRecurring && values.recurrenceAnchor === "document_expiry" && (
        <IntegerField
          control={control}
          name="filingLeadMonths"
          label={t("activities.filingLeadMonths")}
          hint={t("activities.filingLeadHint")}
        />
      )}
    </>
  );
}

interface ActivityFormProps {
  activity: Activity | null;
  presetValues: Partial<ActivityFormValues>;
}

function ActivityForm({ activity, presetValues }: ActivityFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm({
    schema: activityFormSchema,
    defaultValues: getDefaultValues(activity, presetValues),
    baseRecord: activity,
    saveValues: saveActivityForm,
  });
  const { control } = form;
  const siteId = useWatch({ control, name: "siteId" });
  useScreenTitle(t(activity ? "activities.editTitle" : "activities.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      {!activity && (
        <SelectField
          control={control}
          name="processId"
          label={t("activities.process")}
          source={{ collection: "processes" }}
          isRequired
        />
      )}
      <TextField control={control} name="title" label={t("activities.title")} isRequired />
      <SelectField
        control={control}
        name="assigneeId"
        label={t("activities.assignee")}
        source={{ collection: "members", permission: "activities.perform" }}
        isRequired
      />
      <ScheduleFields control={control} />
      <SwitchField control={control} name="requiresEvidence" label={t("activities.requiresEvidence")} />
      <ChecklistField control={control} name="checklistItems" label={t("activities.checklist.title")} />
      <SelectField
        control={control}
        name="siteId"
        label={t("activities.site")}
        source={{ collection: "sites" }}
        isNullable={!activity?.assetCategory}
        onSelect={() => form.setValue("assetId", null)}
      />
      {!!siteId && !activity?.assetCategory && (
        <SelectField
          control={control}
          name="assetId"
          label={t("activities.asset")}
          source={{ collection: "assets", siteId }}
          isNullable
        />
      )}
      <OptionalTextField
        control={control}
        name="subjectName"
        label={t("activities.subject")}
        hint={t("activities.subjectHint")}
      />
    </Page>
  );
}

export function ActivityFormScreen({ route, navigation }: ScreenProps<"ActivityForm">): ReactElement {
  const { t } = useTranslation();
  const { activityId, ...presetIds } = route.params;
  const query = useSnapshotQuery(async (context) => {
    const process = await findRecord(context, "processes", presetIds.processId);
    return {
      hasProcesses: (await listRecords(context, "processes", undefined, 1)).length > 0,
      activity: activityId ? await getRecord(context, "activities", activityId) : null,
      presetValues: { ...presetIds, title: process?.title ?? "", assigneeId: process?.ownerId ?? context.member.id },
    };
  });
  return (
    <QueryView query={query}>
      {({ hasProcesses, ...props }) =>
        hasProcesses || props.activity ? (
          <ActivityForm {...props} />
        ) : (
          <EmptyState
            title={t("activities.noProcesses")}
            message={t("activities.processRequired")}
            action={{ label: t("dashboard.createFirstProcess"), onPress: () => navigation.replace("ProcessForm") }}
          />
        )
      }
    </QueryView>
  );
}

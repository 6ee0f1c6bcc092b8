import { createUnitSchema, getRootUnit, listSubtreeUnitIds, type OrgUnit } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { getRecord, listRecords } from "../../services/records";
import { createUnit, updateUnit } from "../../services/units";
import type { ScreenProps } from "../routeTypes";

/** Only the root unit has no `parentId`. */
const unitFormSchema = createUnitSchema.omit({ id: true }).partial({ parentId: true });

interface UnitFormProps {
  unit: OrgUnit | null;
  units: OrgUnit[];
  presetParentId: string | undefined;
}

function UnitForm({ unit, units, presetParentId = getRootUnit(units).id }: UnitFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm({
    schema: unitFormSchema,
    defaultValues: unit
      ? { name: unit.name, parentId: unit.parentId ?? undefined }
      : { name: "", parentId: presetParentId },
    baseRecord: unit,
    async saveValues(context, values, baseUnit) {
      await (baseUnit
        ? updateUnit(context, baseUnit, values)
        : createUnit(context, { parentId: presetParentId, ...values }));
    },
  });
  useScreenTitle(t(unit ? "organization.units.editTitle" : "organization.units.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField control={form.control} name="name" label={t("organization.name")} isRequired />
      {unit?.parentId !== null && (
        <SelectField
          control={form.control}
          name="parentId"
          label={t("organization.units.parent")}
          hint={t("organization.units.parentHint")}
          source={{ collection: "units", excludedIds: unit ? listSubtreeUnitIds(units, unit.id) : [] }}
          isRequired
        />
      )}
    </Page>
  );
}

export function UnitFormScreen({ route }: ScreenProps<"UnitForm">): ReactElement {
  const { unitId, parentId } = route.params;
  const query = useSnapshotQuery(async (context) => ({
    unit: unitId ? await getRecord(context, "units", unitId) : null,
    units: await listRecords(context, "units"),
  }));
  return <QueryView query={query}>{(props) => <UnitForm {...props} presetParentId={parentId} />}</QueryView>;
}

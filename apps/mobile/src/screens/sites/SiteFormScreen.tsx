import { siteSchema, type Site } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { LocationNotice } from "../../components/field/LocationNotice";
import { SelectField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { LocationState } from "../../hooks/useCurrentLocation";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useAdapters } from "../../hooks/useRuntime";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { withMessage } from "../../locales/validation";
import type { CommandContext } from "../../services/context";
import { getRecord } from "../../services/records";
import { createSite, updateSite } from "../../services/sites/commands";
import { formatCoordinates, parseCoordinates } from "../../services/sites/coordinates";
import type { ScreenProps } from "../routeTypes";

const siteFormSchema = siteSchema.pick({ name: true, addressText: true, unitId: true }).extend({
  point: z
    .string()
    .trim()
    .refine((text) => text === "" || parseCoordinates(text), withMessage("field.site.pointInvalid")),
});

async function saveSiteForm(
  context: CommandContext,
  { point, ...fields }: z.output<typeof siteFormSchema>,
  site: Site | null,
): Promise<string> {
  const coordinates = parseCoordinates(point) ?? { lat: null, lon: null };
  if (!site) {
    return (await createSite(context, { ...fields, ...coordinates })).id;
  }
  // The field shows rounded coordinates, which must not count as an edit.
  await updateSite(context, site, point === formatCoordinates(site) ? fields : { ...fields, ...coordinates });
  return site.id;
}

function LocationButton({ onLocated }: { onLocated: (point: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const [state, setState] = useState<LocationState | null>(null);

  async function requestLocation(): Promise<void> {
    setState("pending");
    const result = await location.getCoordinates();
    setState(result);
    if (typeof result !== "string") {
      onLocated(formatCoordinates(result));
    }
  }

  return (
    <>
      <Button
        label={t("field.site.useMyLocation")}
        icon="my-location"
        variant="secondary"
        isLoading={state === "pending"}
        onPress={requestLocation}
      />
      {typeof state === "string" && <LocationNotice state={state} />}
    </>
  );
}

function SiteForm({ site }: { site: Site | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const { form, submitForm } = useDraftForm({
    schema: siteFormSchema,
    defaultValues: site
      ? { ...site, point: formatCoordinates(site) }
      : { name: "", addressText: "", unitId: member.unitId, point: "" },
    baseRecord: site,
    saveValues: saveSiteForm,
    onSaved: site ? undefined : (siteId) => navigation.replace("SiteDetail", { siteId }),
  });
  const { control } = form;
  useScreenTitle(t(site ? "field.site.edit" : "field.site.new"));
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField control={control} name="name" label={t("field.name")} isRequired />
      <SelectField
        control={control}
        name="unitId"
        label={t("values.entityType.unit")}
        source={{ collection: "units" }}
        hint={t("field.site.unitHint")}
        isRequired
      />
      <TextField control={control} name="addressText" label={t("field.site.address")} />
      <TextField
        control={control}
        name="point"
        label={t("field.location.point")}
        hint={t("field.site.pointHint")}
        keyboardType="numbers-and-punctuation"
      />
      <LocationButton
        onLocated={(point) => form.setValue("point", point, { shouldDirty: true, shouldValidate: true })}
      />
    </Page>
  );
}

export function SiteFormScreen({ route }: ScreenProps<"SiteForm">): ReactElement {
  const { siteId } = route.params;
  const query = useSnapshotQuery(async (context) => (siteId ? getRecord(context, "sites", siteId) : null));
  return <QueryView query={query}>{(site) => <SiteForm site={site} />}</QueryView>;
}

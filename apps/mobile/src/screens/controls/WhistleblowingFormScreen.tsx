import { emailSchema, organizationSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextField } from "../../components/fields";
import { Page } from "../../components/layout";
import { Button } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useDraftForm } from "../../hooks/useDraftForm";
import { withMessage } from "../../locales/validation";
import { updateOrganization } from "../../services/organization";

/** Adds the scheme that a typed e-mail address or telephone number lacks. Blank text removes the address. */
function convertAddressToUrl(address: string): string | null {
  if (emailSchema.safeParse(address).success) {
    return `mailto:${address}`;
  }
  return /^\+?[\d ]{5,}$/.test(address) ? `tel:${address.replaceAll(" ", "")}` : address || null;
}

const formSchema = z.object({
  whistleblowingUrl: z
    .string()
    .trim()
    .transform(convertAddressToUrl)
    .refine(
      (url) => organizationSchema.shape.whistleblowingUrl.safeParse(url).success,
      withMessage("controls.whistleblowing.addressHint"),
    ),
});

export function WhistleblowingFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { organization } = useProfile();
  const { form, submitForm } = useDraftForm({
    schema: formSchema,
    defaultValues: { whistleblowingUrl: organization.whistleblowingUrl ?? "" },
    baseRecord: organization,
    saveValues: (context, edit, baseRecord) => updateOrganization(context, baseRecord, edit),
  });
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <TextField
        control={form.control}
        name="whistleblowingUrl"
        label={t("controls.whistleblowing.address")}
        hint={t("controls.whistleblowing.addressHint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Page>
  );
}

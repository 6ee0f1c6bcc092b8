import { createMemberSchema, getRootUnit, type Member } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmailField, SelectField, TextField } from "../../components/fields";
import { Page, QueryView } from "../../components/layout";
import { Button } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { inviteMember, updateMember } from "../../services/members/commands";
import { getRecord, listRecords } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { listRoleOptions } from "./roleOptions";

const memberFormSchema = createMemberSchema.omit({ id: true }).required();

function MemberForm({
  member,
  preset,
}: {
  member: Member | null;
  preset: Pick<Member, "role" | "unitId">;
}): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useDraftForm({
    schema: memberFormSchema,
    defaultValues: member ?? { email: "", displayName: "", ...preset },
    baseRecord: member,
    async saveValues(context, { email, ...fields }, baseMember) {
      await (baseMember ? updateMember(context, baseMember, fields) : inviteMember(context, { ...fields, email }));
    },
  });
  const { control } = form;
  useScreenTitle(t(member ? "organization.members.editTitle" : "organization.members.invite"));
  return (
    <Page
      footer={<Button label={t(member ? "common.save" : "organization.members.sendInvitation")} onPress={submitForm} />}
    >
      {!member && (
        <EmailField
          control={control}
          name="email"
          label={t("auth.email")}
          hint={t("organization.members.emailHint")}
          isRequired
        />
      )}
      <TextField
        control={control}
        name="displayName"
        label={t("organization.members.fullName")}
        autoCapitalize="words"
        isRequired
      />
      <SelectField
        control={control}
        name="role"
        label={t("organization.members.role")}
        source={listRoleOptions(t)}
        isRequired
      />
      <SelectField
        control={control}
        name="unitId"
        label={t("organization.members.unit")}
        hint={t("organization.members.unitHint")}
        source={{ collection: "units" }}
        isRequired
      />
    </Page>
  );
}

export function MemberFormScreen({ route }: ScreenProps<"MemberForm">): ReactElement {
  const { memberId, unitId, role = "operator" } = route.params;
  const query = useSnapshotQuery(async (context) => ({
    member: memberId ? await getRecord(context, "members", memberId) : null,
    preset: { role, unitId: unitId ?? getRootUnit(await listRecords(context, "units")).id },
  }));
  return <QueryView query={query}>{(props) => <MemberForm {...props} />}</QueryView>;
}

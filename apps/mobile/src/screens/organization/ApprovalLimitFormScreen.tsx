import { formatAmountInput, type Member } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Page, QueryView } from "../../components/layout";
import { AmountField, createAmountSchema } from "../../components/processes/AmountField";
import { Button } from "../../components/ui";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useLanguage } from "../../hooks/useFormatter";
import { useSnapshotQuery } from "../../hooks/useQueries";
import { updateMember } from "../../services/members/commands";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { MemberCard } from "./MemberCard";

function ApprovalLimitForm({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, submitForm } = useDraftForm({
    schema: z.object({ limit: createAmountSchema(language) }),
    defaultValues: { limit: formatAmountInput(member.approvalLimitCents || null, language) },
    baseRecord: member,
    saveValues: (context, { limit }, baseMember) =>
      updateMember(context, baseMember, { approvalLimitCents: limit ?? 0 }),
  });
  return (
    <Page footer={<Button label={t("common.save")} onPress={submitForm} />}>
      <MemberCard member={member} />
      <AmountField
        control={form.control}
        name="limit"
        label={t("organization.limits.amount")}
        hint={t("organization.limits.amountHint")}
      />
    </Page>
  );
}

export function ApprovalLimitFormScreen({ route }: ScreenProps<"ApprovalLimitForm">): ReactElement {
  const query = useSnapshotQuery((context) => getRecord(context, "members", route.params.memberId));
  return <QueryView query={query}>{(member) => <ApprovalLimitForm member={member} />}</QueryView>;
}

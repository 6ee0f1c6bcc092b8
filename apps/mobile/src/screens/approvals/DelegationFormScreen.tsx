import { createDelegationSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "../../components/approvals/OfflineNotice";
import { DateField, SelectField } from "../../components/fields";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Button, Notice } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useApprovalCommand } from "../../hooks/useApprovalCommand";
import { useInviteAction } from "../../hooks/useInviteAction";
import { useCacheQuery } from "../../hooks/useQueries";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { withMessage } from "../../locales/validation";
import { createDelegation } from "../../services/approvals/delegations";
import { listMembers } from "../../services/members/list";

function DelegationForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, today } = useProfile();
  const createCommand = useApprovalCommand(createDelegation, t("approvals.delegations.saved"));
  const schema = createDelegationSchema
    .omit({ id: true })
    .refine(({ startDate }) => startDate >= today, withMessage("errors.delegation_period_invalid", "startDate"))
    .refine(
      ({ startDate, endDate }) => endDate >= startDate,
      withMessage("errors.delegation_period_invalid", "endDate"),
    );
  const { control, handleSubmit } = useSchemaForm(schema, { startDate: today });
  const submitForm = handleSubmit(async (values) => {
    if (await createCommand.run(values)) {
      navigation.goBack();
    }
  });

  const footer = (
    <>
      <OfflineNotice />
      <Button label={t("common.save")} isLoading={createCommand.isRunning} onPress={submitForm} />
    </>
  );
  return (
    <Page footer={footer}>
      <SelectField
        control={control}
        name="delegateId"
        label={t("approvals.delegations.delegate")}
        source={{ collection: "members", permission: "approvals.decide", excludedIds: [member.id] }}
        isRequired
      />
      <DateField control={control} name="startDate" label={t("approvals.delegations.startDate")} isRequired />
      <DateField control={control} name="endDate" label={t("approvals.delegations.endDate")} isRequired />
      <Notice tone="info" messages={[t("approvals.delegations.rules")]} />
    </Page>
  );
}

export function DelegationFormScreen(): ReactElement {
  const { t } = useTranslation();
  const inviteAction = useInviteAction("approver");
  const query = useCacheQuery(["hasDelegateCandidates"], async (context) => {
    const summaries = await listMembers(context, { permission: "approvals.decide" });
    return summaries.some(({ member }) => member.active && member.id !== context.member.id);
  });
  return (
    <QueryView query={query}>
      {(hasCandidates) =>
        hasCandidates ? (
          <DelegationForm />
        ) : (
          <EmptyState
            title={t("approvals.delegations.noCandidates")}
            message={t("approvals.delegations.noCandidatesHint")}
            action={inviteAction}
          />
        )
      }
    </QueryView>
  );
}

import { idSchema, successorsSchema, type Member, type Permission, type Successors } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SelectField } from "../../components/fields";
import { EmptyState, Page, QueryView, RecordCard } from "../../components/layout";
import { Button, Notice, Text } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useServerCommand } from "../../hooks/useCommand";
import { useCacheQuery } from "../../hooks/useQueries";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { countWork, hasWork, reassignWork, type WorkCounts } from "../../services/members/reassignment";
import { getRecord } from "../../services/records";
import type { ScreenProps } from "../routeTypes";
import { describeWork } from "./workText";

/** A cleared field is null, which the request omits. */
const successorFormSchema = z.record(
  successorsSchema.keyof(),
  idSchema.nullable().transform((id) => id ?? undefined),
);

interface SuccessorField {
  name: keyof Successors;
  permission: Permission;
  counts: Partial<WorkCounts>;
}

function listSuccessorFields({
  activityCount,
  nonConformityCount,
  processCount,
  requestCount,
}: WorkCounts): SuccessorField[] {
  const fields: SuccessorField[] = [
    { name: "assigneeId", permission: "activities.perform", counts: { activityCount, nonConformityCount } },
    { name: "ownerId", permission: "activities.perform", counts: { processCount } },
    { name: "approverId", permission: "approvals.decide", counts: { requestCount } },
  ];
  return fields.filter(({ counts }) => hasWork(counts));
}

function ReassignmentForm({ member, workCounts }: { member: Member; workCounts: WorkCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSchemaForm(successorFormSchema, { assigneeId: null, ownerId: null, approverId: null });
  const reassignAction = useServerCommand(reassignWork);

  const submitForm = form.handleSubmit(async (successors) => {
    if (!Object.values(successors).some(Boolean)) {
      showToast("error", t("organization.reassignment.successorRequired"));
    } else if (await reassignAction.run(member.id, successors)) {
      showToast("success", t("organization.reassignment.done"));
      navigation.goBack();
    }
  });

  return (
    <Page
      footer={
        <Button
          label={t("organization.reassignment.submit")}
          isLoading={reassignAction.isRunning}
          onPress={submitForm}
        />
      }
    >
      <RecordCard title={member.displayName}>
        <Text variant="small" color="textSecondary">
          {t("organization.reassignment.explanation")}
        </Text>
      </RecordCard>
      {listSuccessorFields(workCounts).map(({ name, permission, counts }) => (
        <SelectField
          key={name}
          control={form.control}
          name={name}
          label={t(`organization.reassignment.${name}`)}
          hint={describeWork(t, counts)}
          source={{ collection: "members", permission, excludedIds: [member.id] }}
          isNullable
        />
      ))}
      {workCounts.requestCount > 0 && <Notice tone="info" messages={[t("organization.reassignment.routingHint")]} />}
      {workCounts.activityCount > 0 && (
        <Button
          label={t("organization.reassignment.showActivities")}
          variant="link"
          onPress={() => navigation.push("ActivityList", { assigneeId: member.id })}
        />
      )}
    </Page>
  );
}

export function ReassignmentScreen({ route }: ScreenProps<"Reassignment">): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useCacheQuery(["getMemberWork", memberId], async (context) => ({
    member: await getRecord(context, "members", memberId),
    workCounts: await countWork(context, memberId),
  }));
  return (
    <QueryView query={query}>
      {(props) =>
        hasWork(props.workCounts) ? (
          <ReassignmentForm {...props} />
        ) : (
          <EmptyState title={t("organization.reassignment.empty")} />
        )
      }
    </QueryView>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ModelVersionCard } from "./ModelVersionCard";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { Button, ListRow, Notice, Section } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useArchiveAction } from "../../hooks/useArchiveAction";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import {
  acknowledgeModelVersion,
  archiveModelVersion,
  getModelVersionDetail,
  type ModelVersionDetail,
} from "../../services/controls/model";
import type { ScreenProps } from "../routeTypes";

function ModelVersionMenu({
  detail: { modelVersion, acknowledgements },
}: {
  detail: ModelVersionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const archiveAction = useArchiveAction(modelVersion.title, t("controls.model.archiveMessage"), (context) =>
    archiveModelVersion(context, modelVersion),
  );
  const isEditable =
    usePermission("controls.write") && acknowledgements.length === 0 && modelVersion.archivedAt === null;

  return (
    <HeaderMenu
      historyRecordId={modelVersion.id}
      actions={[
        isEditable && {
          label: t("common.edit"),
          icon: "edit",
          onPress: () => navigation.navigate("ModelVersionForm", { modelVersionId: modelVersion.id }),
        },
        isEditable && archiveAction,
      ]}
    />
  );
}

function ModelVersionDetailView({ detail }: { detail: ModelVersionDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const { formatDateTime } = useFormatter();
  const seesAllRecords = usePermission("records.readAll");
  const requestConfirmation = useConfirm();
  const runAcknowledge = useCommand(acknowledgeModelVersion);
  const { modelVersion, attachments, acknowledgements, recipients } = detail;
  const ownAcknowledgement = acknowledgements.find(({ memberId }) => memberId === member.id);

  async function confirmAcknowledgement(): Promise<void> {
    const confirmation = {
      title: modelVersion.title,
      message: t("controls.model.acknowledgeMessage"),
      confirmLabel: t("controls.model.confirm"),
    };
    if (await requestConfirmation(confirmation)) {
      await runAcknowledge(modelVersion.id);
    }
  }

  return (
    <Page
      refresh={useRefresh()}
      footer={
        detail.isAcknowledgementDue && (
          <Button label={t("controls.model.acknowledge")} icon="check" onPress={confirmAcknowledgement} />
        )
      }
    >
      <ModelVersionMenu detail={detail} />
      <ModelVersionCard modelVersion={modelVersion} isInForce={detail.isInForce} isHeader />
      {ownAcknowledgement && (
        <Notice
          tone="success"
          messages={[t("controls.model.acknowledged", { time: formatDateTime(ownAcknowledgement.createdAt) })]}
        />
      )}
      <AttachmentSection
        title={t("controls.model.document")}
        ownerType="model_version"
        owner={modelVersion}
        attachments={attachments}
        sources={acknowledgements.length === 0 ? ["pdf"] : []}
      />
      {seesAllRecords && (
        <Section title={t("controls.model.acknowledgements")}>
          <ListRow
            icon="how-to-reg"
            title={t("controls.model.acknowledgementCount", {
              acknowledgedCount: acknowledgements.length,
              totalCount: recipients.length,
            })}
            onPress={() => navigation.navigate("ModelAcknowledgements", { modelVersionId: modelVersion.id })}
          />
        </Section>
      )}
    </Page>
  );
}

export function ModelVersionDetailScreen({ route }: ScreenProps<"ModelVersionDetail">): ReactElement {
  const { modelVersionId } = route.params;
  const query = useCacheQuery(["getModelVersionDetail", modelVersionId], (context) =>
    getModelVersionDetail(context, modelVersionId),
  );
  return <QueryView query={query}>{(detail) => <ModelVersionDetailView detail={detail} />}</QueryView>;
}

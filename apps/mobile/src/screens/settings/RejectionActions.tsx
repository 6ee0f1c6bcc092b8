import { ENTITY_TYPE_BY_COLLECTION, type CollectionName } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardButton } from "./DiscardButton";
import { Button, Row } from "../../components/ui";
import type { OutboxItem } from "../../database/schema";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useCacheQuery } from "../../hooks/useQueries";
import { findRecord } from "../../services/records";
import { retryItem } from "../../sync/attention";
import { isAmendable } from "../../sync/corrections";

/** Opens the record's form when saving it would amend `item`, and otherwise the record. */
function OpenRecordButton({ item }: { item: OutboxItem }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { collection, recordId } = item;
  const entityType = ENTITY_TYPE_BY_COLLECTION[collection];
  const recordQuery = useCacheQuery(["findRecord", collection, recordId], (context) =>
    findRecord(context, collection, recordId),
  );
  if (!recordQuery.data) {
    return null;
  }
  const openFormByCollection: Partial<Record<CollectionName, () => void>> = {
    activities: () => navigation.replace("ActivityForm", { activityId: recordId }),
    assets: () => navigation.replace("AssetForm", { assetId: recordId }),
    nonConformities: () => navigation.replace("NonConformityForm", { nonConformityId: recordId }),
    processes: () => navigation.replace("ProcessForm", { processId: recordId }),
    sites: () => navigation.replace("SiteForm", { siteId: recordId }),
  };
  const openForm = isAmendable(item) && item.rejection?.code !== "forbidden" && openFormByCollection[collection];
  return openForm ? (
    <Button label={t("common.edit")} icon="edit" onPress={openForm} />
  ) : (
    <Button label={t("audit.openRecord")} variant="secondary" onPress={() => openRecord(entityType, recordId)} />
  );
}

export function RejectionActions({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const retryRejectedItem = useCommand(retryItem);
  return (
    <>
      <OpenRecordButton item={item} />
      <Row isWrapping>
        <DiscardButton position={item.position} />
        <Button
          label={t("common.retry")}
          variant="secondary"
          isFlexible
          onPress={() => retryRejectedItem(item.position)}
        />
      </Row>
    </>
  );
}

import { COLLECTION_BY_OWNER_TYPE, ENTITY_TYPE_BY_COLLECTION, type EntityType } from "@ottempera/domain";

import { useAccount } from "./useAccount";
import { useAppNavigation } from "./useAppNavigation";
import { useAsyncAction } from "./useCommand";
import { createContext } from "../services/context";
import { getRecord } from "../services/records";

/** Returns the function that opens a record's screen, or the screen that shows it among others. */
export function useOpenRecord(): (entityType: EntityType, id: string) => Promise<unknown> {
  const account = useAccount();
  const navigation = useAppNavigation();

  async function openRecord(entityType: EntityType, id: string): Promise<void> {
    const context = createContext(account);
    switch (entityType) {
      case "organization":
      case "unit":
        return navigation.push("Organization", { tab: "units" });
      case "module":
        return navigation.push("ModuleList");
      case "member":
        return navigation.push("MemberDetail", { memberId: id });
      case "process_template":
        return navigation.push("TemplateForm", { templateId: id });
      case "process":
        return navigation.push("ProcessDetail", { processId: id });
      case "activity":
        return navigation.push("ActivityDetail", { activityId: id });
      case "approval_request":
        return navigation.push("ApprovalDetail", { requestId: id });
      case "delegation":
        return navigation.push("DelegationList");
      case "site":
        return navigation.push("SiteDetail", { siteId: id });
      case "asset":
        return navigation.push("AssetDetail", { assetId: id });
      case "survey":
        return navigation.push("SurveyDetail", { surveyId: id });
      case "non_conformity":
        return navigation.push("NonConformityDetail", { nonConformityId: id });
      case "model_version":
        return navigation.push("ModelVersionDetail", { modelVersionId: id });
      case "model_acknowledgement": {
        const { modelVersionId } = await getRecord(context, "modelAcknowledgements", id);
        return navigation.push("ModelVersionDetail", { modelVersionId });
      }
      case "attachment": {
        const { ownerType, ownerId } = await getRecord(context, "attachments", id);
        return openRecord(ENTITY_TYPE_BY_COLLECTION[COLLECTION_BY_OWNER_TYPE[ownerType]], ownerId);
      }
      case "obligation_exclusion": {
        const { obligationKey } = await getRecord(context, "obligationExclusions", id);
        return navigation.push("ObligationDetail", { obligationKey });
      }
      case "offense_exclusion": {
        const { offenseKey } = await getRecord(context, "offenseExclusions", id);
        return navigation.push("OffenseFamily", { offenseKey });
      }
    }
  }

  return useAsyncAction(openRecord).run;
}

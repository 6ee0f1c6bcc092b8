import { findVersionInForce } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { getModelVersionDetail, listModelVersions } from "../../services/controls/model";
import { Notice } from "../ui";

export function UnreadModelNotice({ modelVersionId }: { modelVersionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="info"
      messages={[t("controls.model.acknowledgementDue")]}
      action={{
        label: t("controls.model.read"),
        onPress: () => navigation.navigate("ModelVersionDetail", { modelVersionId }),
      }}
    />
  );
}

/** Asks the member to read the model in force. Once they have acknowledged it, it renders nothing. */
export function AcknowledgementNotice(): ReactElement | null {
  const { data: detail } = useCacheQuery(["findVersionInForce"], async (context) => {
    const modelVersion = findVersionInForce(await listModelVersions(context), context.today);
    return modelVersion && getModelVersionDetail(context, modelVersion.id);
  });
  return detail?.isAcknowledgementDue ? <UnreadModelNotice modelVersionId={detail.modelVersion.id} /> : null;
}

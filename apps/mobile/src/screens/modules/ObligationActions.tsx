import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReasonSheet } from "../../components/fields";
import { Button, Row } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useLanguage } from "../../hooks/useFormatter";
import { archiveObligationExclusion, excludeObligation } from "../../services/obligations/commands";
import type { ObligationSummary } from "../../services/obligations/state";

export function ObligationActions({
  summary: { obligation, status, exclusion },
}: {
  summary: ObligationSummary;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runExclude = useCommand(excludeObligation);
  const runArchiveExclusion = useCommand(archiveObligationExclusion);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const openAdoptionForm = (): void => navigation.navigate("AdoptionForm", { obligationKey: obligation.key });

  async function confirmReopening(): Promise<void> {
    const confirmation = {
      title: t("modules.exclusion.reopenTitle"),
      message: t("modules.exclusion.reopenMessage"),
      confirmLabel: t("modules.exclusion.reopen"),
    };
    if (exclusion && (await requestConfirmation(confirmation))) {
      await runArchiveExclusion(obligation, exclusion);
    }
  }

  if (status === "adopted") {
    return <Button label={t("modules.adoption.extend")} icon="add" onPress={openAdoptionForm} />;
  }
  return (
    <Row isWrapping>
      {status === "excluded" ? (
        <Button label={t("modules.exclusion.reopen")} variant="secondary" isFlexible onPress={confirmReopening} />
      ) : (
        <Button
          label={t("modules.status.excluded")}
          variant="secondary"
          isFlexible
          onPress={() => setIsAskingReason(true)}
        />
      )}
      <Button label={t("modules.adoption.adopt")} icon="check" isFlexible onPress={openAdoptionForm} />
      {isAskingReason && (
        <ReasonSheet
          title={obligation.title[language]}
          label={t("modules.exclusion.reason")}
          isRequired
          submitLabel={t("modules.exclusion.confirm")}
          onSubmit={(reason) => runExclude(obligation, reason)}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </Row>
  );
}

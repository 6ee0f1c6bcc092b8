import type { OffenseExclusion, OffenseFamily, RiskMapEntry } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LinkProcessButton } from "./LinkProcessButton";
import { ReasonSheet } from "../../components/fields";
import { Button, Row } from "../../components/ui";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useLanguage } from "../../hooks/useFormatter";
import { excludeOffenseFamily, revokeOffenseExclusion } from "../../services/controls/riskMap";

function ExcludeButton({ family }: { family: OffenseFamily }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runExclude = useCommand(excludeOffenseFamily);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const label = t("controls.riskMap.exclude");
  return (
    <>
      <Button label={label} variant="secondary" isFlexible onPress={() => setIsAskingReason(true)} />
      {isAskingReason && (
        <ReasonSheet
          title={family.name[language]}
          label={t("controls.riskMap.exclusionReason")}
          hint={t("controls.riskMap.exclusionHint")}
          isRequired
          submitLabel={label}
          onSubmit={(reason) => runExclude(family.key, reason)}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

function RevokeButton({ family, exclusion }: { family: OffenseFamily; exclusion: OffenseExclusion }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const runRevoke = useCommand(revokeOffenseExclusion);
  const label = t("controls.riskMap.revoke");

  async function confirmRevocation(): Promise<void> {
    if (await requestConfirmation({ title: t("controls.riskMap.revokeTitle"), confirmLabel: label })) {
      await runRevoke(family, exclusion);
    }
  }

  return <Button label={label} variant="secondary" isFlexible onPress={confirmRevocation} />;
}

export function OffenseFamilyActions({ entry: { family, status, exclusion } }: { entry: RiskMapEntry }): ReactElement {
  return (
    <Row isWrapping>
      {status === "not_assessed" && <ExcludeButton family={family} />}
      {exclusion && <RevokeButton family={family} exclusion={exclusion} />}
      {status !== "excluded" && <LinkProcessButton offenseKey={family.key} />}
    </Row>
  );
}

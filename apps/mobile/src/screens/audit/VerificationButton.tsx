import type { AuditVerification } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Notice, SectionLabel, Sheet, Text } from "../../components/ui";
import { useServerCommand } from "../../hooks/useCommand";
import { verifyAuditChain } from "../../services/audit";

function VerificationResult({ isChainValid, eventCount, headHash }: AuditVerification): ReactElement {
  const { t } = useTranslation();
  const message = isChainValid
    ? t("audit.verification.valid", { count: eventCount })
    : t("audit.verification.invalid", { sequence: eventCount + 1 });
  return (
    <Column gap="md">
      <Notice tone={isChainValid ? "success" : "danger"} messages={[message]} />
      <SectionLabel title={t("audit.verification.headHash")} />
      <Text selectable>{headHash}</Text>
      <Text variant="small" color="textSecondary">
        {t("audit.verification.headHashHint")}
      </Text>
    </Column>
  );
}

export function VerificationButton(): ReactElement {
  const { t } = useTranslation();
  const verifyAction = useServerCommand(verifyAuditChain);
  const [verification, setVerification] = useState<AuditVerification>();
  return (
    <>
      <Button
        label={t("audit.verify")}
        icon="verified-user"
        variant="secondary"
        isFlexible
        isLoading={verifyAction.isRunning}
        onPress={async () => setVerification((await verifyAction.run())?.result)}
      />
      {verification && (
        <Sheet title={t("audit.verification.title")} onClose={() => setVerification(undefined)}>
          <VerificationResult {...verification} />
        </Sheet>
      )}
    </>
  );
}

import type { ImportProgress, ImportResult, ImportSettings } from "@ottempera/domain";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MappingStep } from "./MappingStep";
import { PreviewStep } from "./PreviewStep";
import { ProgressPage } from "./ProgressPage";
import { ResultStep } from "./ResultStep";
import { isRejection } from "../../api/errors";
import { EmptyState, Page, type EmptyStateProps } from "../../components/layout";
import { useAccount } from "../../hooks/useAccount";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useLanguage } from "../../hooks/useFormatter";
import { useServerQuery } from "../../hooks/useQueries";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { runServerCommand, type ServerContext } from "../../services/context";
import { importFile, type FileImport } from "../../services/imports/fileImport";
import type { ScreenProps } from "../routeTypes";

function FailurePage(props: EmptyStateProps): ReactElement {
  return (
    <Page>
      <EmptyState {...props} illustration="failed" />
    </Page>
  );
}

export function ImportScreen({ route, navigation }: ScreenProps<"Import">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const getErrorMessage = useErrorMessage();
  const [step, setStep] = useState<"mapping" | "preview">("mapping");
  const [settings, setSettings] = useState<ImportSettings>({});
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const fileImport: FileImport = { ...route.params, ...settings, language: useLanguage() };
  useScreenTitle(t(`imports.importTitle.${fileImport.entityType}`));

  function sendFile(
    context: ServerContext,
    options: Pick<FileImport, "dryRun" | "skipInvalidRows">,
  ): Promise<ImportResult> {
    return importFile(context, { ...fileImport, ...options }, setProgress).finally(() => setProgress(null));
  }

  const preview = useServerQuery(["importFile", fileImport], (context) => sendFile(context, { dryRun: true }));
  const run = useMutation({
    mutationFn: (skipInvalidRows: boolean) =>
      runServerCommand(account, (context) => sendFile(context, { skipInvalidRows })),
    networkMode: "always",
    gcTime: 0,
  });

  function showPreview(changes: ImportSettings): void {
    setSettings({ ...settings, ...changes });
    setStep("preview");
  }

  function repeatPreview(): void {
    run.reset();
    void preview.refetch();
  }

  function getRecoveryAction(error: Error): EmptyStateProps["action"] {
    if (!isRejection(error) || error.code === "import_interrupted") {
      return { label: t("common.retry"), onPress: repeatPreview };
    }
    return settings.headerRow === undefined
      ? { label: t("imports.failure.chooseAnotherFile"), onPress: navigation.goBack }
      : { label: t("common.back"), onPress: () => setSettings({}) };
  }

  if (run.isPending) {
    return <ProgressPage step="run" progress={progress} />;
  }
  if (run.isError) {
    return (
      <FailurePage
        title={t("imports.failure.run")}
        message={`${getErrorMessage(run.error)}\n${t("imports.failure.retryHint")}`}
        action={{ label: t("common.retry"), onPress: repeatPreview }}
      />
    );
  }
  if (run.isSuccess) {
    return <ResultStep entityType={fileImport.entityType} result={run.data} onShowPreview={repeatPreview} />;
  }
  if (preview.isFetching || preview.isPending) {
    return <ProgressPage step={step} progress={progress} />;
  }
  if (preview.isError) {
    return (
      <FailurePage
        title={t("imports.failure.read")}
        message={getErrorMessage(preview.error)}
        action={getRecoveryAction(preview.error)}
      />
    );
  }
  return step === "mapping" ? (
    <MappingStep
      fileImport={fileImport}
      preview={preview.data}
      onSelectHeaderRow={(headerRow) => setSettings({ headerRow })}
      onSubmit={showPreview}
    />
  ) : (
    <PreviewStep
      fileImport={fileImport}
      preview={preview.data}
      onChangeSettings={showPreview}
      onBack={() => setStep("mapping")}
      onRun={run.mutate}
    />
  );
}

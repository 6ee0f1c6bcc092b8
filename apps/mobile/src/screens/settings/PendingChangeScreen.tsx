import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChangeContent } from "./ChangeContent";
import { PendingChangeCard, TONE_BY_PENDING_STATUS } from "./PendingChangeCard";
import { RejectionActions } from "./RejectionActions";
import { FileList } from "../../components/attachments/FileList";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Notice, Section } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useOutboxText } from "../../hooks/useOutboxText";
import { useCacheQuery } from "../../hooks/useQueries";
import { useAdapters } from "../../hooks/useRuntime";
import { getItemDiff } from "../../services/pendingChanges/diff";
import { findPendingChange, type PendingChange } from "../../services/pendingChanges/list";
import type { ScreenProps } from "../routeTypes";

function StatusNotice({ change: { status, mainItem } }: { change: PendingChange }): ReactElement {
  const { t } = useTranslation();
  const { getRejectionMessage } = useOutboxText();
  const tone = TONE_BY_PENDING_STATUS[status];
  return mainItem.rejection ? (
    <Notice tone={tone} title={t("settings.pending.notStored")} messages={[getRejectionMessage(mainItem.rejection)]} />
  ) : (
    <Notice
      tone={tone}
      messages={[t(status === "held" ? "settings.pending.heldHint" : "settings.pending.waitingHint")]}
    />
  );
}

/** It reads the outbox alone, so the user's work stays readable when its record is no longer on the device. */
export function PendingChangeDetail({ change }: { change: PendingChange | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const adapters = useAdapters();
  if (!change) {
    const backAction = { label: t("common.back"), onPress: () => navigation.goBack() };
    return <EmptyState illustration="empty" title={t("settings.pending.resolved")} action={backAction} />;
  }
  const files = change.items
    .flatMap((item) => item.file ?? [])
    .map((file) => ({
      ...file,
      key: file.relativeName,
      getUri: () => Promise.resolve(adapters.files.getUri(file.relativeName)),
    }));
  return (
    <Page footer={change.status === "rejected" && <RejectionActions item={change.mainItem} />}>
      <PendingChangeCard change={change} />
      <StatusNotice change={change} />
      {change.items
        .filter((item) => !item.file)
        .map((item) => (
          <ChangeContent
            key={item.position}
            title={t("settings.pending.content")}
            item={item}
            diff={getItemDiff(item)}
          />
        ))}
      {files.length > 0 && (
        <Section title={t("common.files.title")} gap="sm">
          <FileList files={files} />
        </Section>
      )}
    </Page>
  );
}

export function PendingChangeScreen({ route }: ScreenProps<"PendingChange">): ReactElement {
  const { actionId } = route.params;
  const query = useCacheQuery(["findPendingChange", actionId], (context) => findPendingChange(context, actionId));
  return <QueryView query={query}>{(change) => <PendingChangeDetail change={change} />}</QueryView>;
}

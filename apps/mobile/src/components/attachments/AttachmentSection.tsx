import {
  findAttachError,
  findDetachError,
  type Attachment,
  type AttachmentOwner,
  type AttachmentOwnerType,
} from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "../../hooks/useAccount";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import type { FileSource } from "../../hooks/useFilePicker";
import { attachFiles, getAttachmentUri, removeAttachment } from "../../services/attachments";
import type { ServerContext } from "../../services/context";
import { Section, Text } from "../ui";
import { FileList } from "./FileList";
import { FilePickerButtons } from "./FilePickerButtons";

interface AttachmentSectionProps {
  title: string;
  /** A short fact beside the title. */
  detail?: string;
  /** What to attach. */
  hint?: string;
  ownerType: AttachmentOwnerType;
  owner: AttachmentOwner;
  /** Attachments of other owners can be included; they are shown read-only. */
  attachments: Attachment[];
  sources?: FileSource[];
}

/** A saved record's files, with the controls to add and remove them that the member is allowed. */
export function AttachmentSection({
  title,
  detail,
  hint,
  ownerType,
  owner,
  attachments,
  sources = ["camera", "gallery", "pdf"],
}: AttachmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const requestConfirmation = useConfirm();
  const runAttachFiles = useCommand(attachFiles);
  const runRemoveAttachment = useCommand(removeAttachment);

  async function confirmRemoval(attachment: Attachment): Promise<void> {
    if (
      await requestConfirmation({
        title: t("common.files.removeTitle"),
        message: attachment.fileName,
        confirmLabel: t("common.remove"),
        isDestructive: true,
      })
    ) {
      await runRemoveAttachment(attachment);
    }
  }

  const files = attachments.map((attachment) => {
    const isRemovable = attachment.ownerId === owner.id && findDetachError(member, attachment, owner) === null;
    return {
      ...attachment,
      key: attachment.id,
      getUri: (context: ServerContext) => getAttachmentUri(context, attachment),
      onRemove: isRemovable ? () => confirmRemoval(attachment) : undefined,
    };
  });
  const fileCount = attachments.filter((attachment) => attachment.ownerId === owner.id).length;

  return (
    <Section title={title} detail={detail} gap="md">
      {!!hint && <Text variant="small">{hint}</Text>}
      {files.length > 0 ? (
        <FileList files={files} />
      ) : (
        <Text variant="small" color="textSecondary">
          {t("common.files.empty")}
        </Text>
      )}
      {findAttachError(member, ownerType, owner) === null && (
        <FilePickerButtons
          sources={sources}
          fileCount={fileCount}
          onStored={(newFiles) => runAttachFiles({ ownerType, ownerId: owner.id }, newFiles)}
        />
      )}
    </Section>
  );
}

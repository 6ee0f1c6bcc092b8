import type { Attachment } from "@ottempera/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getAttachmentUri } from "../../services/attachments";
import type { ServerContext } from "../../services/context";
import { FileList } from "../attachments/FileList";
import { Section } from "../ui";

/** Read-only photos. `children` follow the thumbnails. */
export function PhotoSection({ photos, children }: { photos: Attachment[]; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const files = photos.map((photo) => ({
    ...photo,
    key: photo.id,
    getUri: (context: ServerContext) => getAttachmentUri(context, photo),
  }));
  return (
    <Section title={t("field.survey.photos")} gap="sm">
      <FileList files={files} />
      {children}
    </Section>
  );
}

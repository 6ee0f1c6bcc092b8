import { MAX_ATTACHMENTS_PER_RECORD } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StoredFile } from "../../adapters/files";
import { showToast } from "../../hooks/toast";
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker";
import { useAdapters } from "../../hooks/useRuntime";
import { Button, Column, Notice, Row, type IconName } from "../ui";

const ICON_BY_SOURCE: Record<FileSource, IconName> = {
  camera: "photo-camera",
  gallery: "photo-library",
  pdf: "picture-as-pdf",
};

interface FilePickerButtonsProps {
  sources: FileSource[];
  /** How many files the record already has. */
  fileCount: number;
  onStored: (files: StoredFile[]) => unknown;
}

export function FilePickerButtons({ sources, fileCount, onStored }: FilePickerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const remainingCount = MAX_ATTACHMENTS_PER_RECORD - fileCount;
  const { pickFiles, isCameraDenied } = useFilePicker(remainingCount, onStored);
  return (
    <Column gap="sm">
      <Row isWrapping>
        {sources.map((source) => (
          <Button
            key={source}
            label={t(`common.files.${source}`)}
            icon={ICON_BY_SOURCE[source]}
            variant="secondary"
            isFlexible
            onPress={() =>
              remainingCount > 0 ? pickFiles(source) : showToast("error", t("errors.attachment_count_exceeded"))
            }
          />
        ))}
      </Row>
      {isCameraDenied && (
        <Notice
          tone="warning"
          messages={[t("common.files.cameraDenied")]}
          action={{ label: t("common.openSettings"), onPress: () => system.openSettings() }}
        />
      )}
    </Column>
  );
}

import { MAX_ATTACHMENTS_PER_RECORD } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StoredFile } from "../../adapters/files";
import { showToast } from "../../hooks/toast";
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useAdapters } from "../../hooks/useRuntime";
import { createStyles, radius, spacing } from "../../theme";
import { BlockingSpinner, Column, Icon, Notice, Text, Touchable, type IconName } from "../ui";

// Three buttons share the width of a card until the text is large enough to stack them.
const MAX_LABEL_SCALE_IN_ROW = 1.05;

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
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { system } = useAdapters();
  const remainingCount = MAX_ATTACHMENTS_PER_RECORD - fileCount;
  const { pickFiles, isPicking, isCameraDenied } = useFilePicker(remainingCount, onStored);
  return (
    <Column gap="sm">
      <View style={[styles.sources, !hasLargeText && styles.row]}>
        {sources.map((source) => (
          <Touchable
            key={source}
            aria-label={t(`common.files.${source}`)}
            onPress={() =>
              remainingCount > 0 ? pickFiles(source) : showToast("error", t("errors.attachment_count_exceeded"))
            }
            style={[styles.button, !hasLargeText && styles.equalWidth]}
          >
            <Icon name={ICON_BY_SOURCE[source]} size={24} color="primary" />
            <Text
              variant="label"
              color="primary"
              maxFontSizeMultiplier={hasLargeText ? undefined : MAX_LABEL_SCALE_IN_ROW}
            >
              {t(`common.files.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {/* Resizing takes seconds, and a record saved meanwhile would lack the photos. */}
      {isPicking && <BlockingSpinner />}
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

const useStyles = createStyles((colors) => ({
  sources: { gap: spacing.sm },
  row: { flexDirection: "row" },
  equalWidth: { flex: 1 },
  button: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));

import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "./Button";
import { ModalLayer, ModalLayerProvider } from "./ModalLayer";
import { Row } from "./Stack";
import { Text } from "./Text";
import { ConfirmContext, type Confirmation } from "../../hooks/useConfirm";
import { createStyles, radius, spacing } from "../../theme";

const MAX_DIALOG_WIDTH = 420;

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the sheets and dialogs of `children`, and gives them and their content `useConfirm`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback(
    (confirmation: Confirmation) => new Promise<boolean>((resolve) => setDialog({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <ModalLayerProvider>
        {children}
        {dialog && (
          <ModalLayer placement="center" onClose={() => closeDialog(false)}>
            <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
              <Text variant="heading" role="heading">
                {dialog.title}
              </Text>
              {!!dialog.message && <Text color="textSecondary">{dialog.message}</Text>}
              <Row isWrapping>
                <Button label={t("common.cancel")} variant="secondary" isFlexible onPress={() => closeDialog(false)} />
                <Button
                  label={dialog.confirmLabel}
                  variant={dialog.isDestructive ? "danger" : "primary"}
                  isFlexible
                  onPress={() => closeDialog(true)}
                />
              </Row>
            </ScrollView>
          </ModalLayer>
        )}
      </ModalLayerProvider>
    </ConfirmContext>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: "88%",
    maxWidth: MAX_DIALOG_WIDTH,
    marginBottom: spacing.xxxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));

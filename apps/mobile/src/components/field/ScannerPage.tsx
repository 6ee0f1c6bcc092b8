import { assetSchema } from "@ottempera/domain";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Viewfinder } from "./Viewfinder";
import type { ScannedBarcode } from "../../adapters/camera";
import { useAsyncAction } from "../../hooks/useCommand";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { TextField } from "../fields";
import { usePageStyles } from "../layout";
import { Button, Column, Row, Sheet } from "../ui";

const codeFormSchema = assetSchema.pick({ code: true });

function CodeForm({ onSubmit }: { onSubmit: (code: string) => unknown }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(codeFormSchema, { code: "" });
  const submitForm = form.handleSubmit(({ code }) => onSubmit(code));
  return (
    <Column gap="lg">
      <TextField
        control={form.control}
        name="code"
        label={t("field.asset.code")}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t("field.scanner.find")} onPress={submitForm} />
    </Column>
  );
}

interface ScannerPageProps {
  /** True while the result of a scan is on screen. */
  isPaused: boolean;
  /** Further scans are ignored until it resolves. */
  onScan: (barcode: ScannedBarcode) => Promise<void>;
  /** Shown in the footer, above the buttons. */
  summary?: ReactNode;
  extraButton?: ReactNode;
}

/** The body of a scanner screen: the camera, which unmounts on blur, above a footer with manual entry. */
export function ScannerPage({ isPaused, onScan, summary, extraButton }: ScannerPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scanAction = useAsyncAction(onScan);
  const [isTyping, setIsTyping] = useState(false);

  function submitCode(code: string): Promise<unknown> {
    setIsTyping(false);
    return scanAction.run({ type: "manual", data: code });
  }

  return (
    <>
      <Column isFlexible>{isFocused && <Viewfinder isPaused={isPaused || isTyping} onScan={scanAction.run} />}</Column>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={[styles.column, styles.footerContent]}>
          {summary}
          <Row isWrapping>
            <Button
              label={t("field.scanner.typeCode")}
              icon="keyboard"
              variant="secondary"
              isFlexible
              onPress={() => setIsTyping(true)}
            />
            {extraButton}
          </Row>
        </View>
      </View>
      {isTyping && (
        <Sheet title={t("field.scanner.typeCode")} onClose={() => setIsTyping(false)} isForm>
          <CodeForm onSubmit={submitCode} />
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Card } from "./Card";
import { ModalLayer } from "./ModalLayer";
import { useColors } from "../../theme";

export function Spinner({ size }: { size?: "large" }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t("common.loading")}>
      <ActivityIndicator size={size} color={useColors().primary} />
    </View>
  );
}

/** Blocks the screen, and Android's back button, while it is mounted. */
export function BlockingSpinner(): ReactElement {
  return (
    <ModalLayer placement="center" onClose={() => undefined}>
      <Card>
        <Spinner size="large" />
      </Card>
    </ModalLayer>
  );
}

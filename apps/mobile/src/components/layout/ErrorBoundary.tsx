import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../theme";
import { Column } from "../ui";
import { EmptyState } from "./States";

export function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible style={{ justifyContent: "center", backgroundColor: useColors().page }}>
      <EmptyState
        illustration="failed"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </Column>
  );
}

/** Replaces a crashed screen tree. The outbox and its scheduler are outside it, so queued changes are still sent. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashView onRetry={() => this.setState({ hasError: false })} /> : this.props.children;
  }
}

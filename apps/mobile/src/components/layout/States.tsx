// Loading, empty and failed are different states: a failed load must never look empty or compliant.
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from "../../theme";
import { StateIllustration, type IllustratedState } from "../illustrations/StateIllustration";
import { Button, Card, Column, Text } from "../ui";

const MAX_ACTION_WIDTH = 320;

export interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown } | false;
  illustration?: IllustratedState;
}

export function EmptyState({
  title,
  message,
  action,
  illustration = action ? "create" : "empty",
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" gap="md" style={styles.emptyState}>
      <StateIllustration state={illustration} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant={illustration === "create" ? "primary" : "secondary"} />
        </View>
      )}
    </Column>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }}>
      <EmptyState
        illustration="failed"
        title={t("common.loadFailed")}
        message={getErrorMessage(error)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </ScrollView>
  );
}

function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" accessible aria-busy aria-label={t("common.loading")} style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <Card key={index} gap="md">
          <View style={[styles.line, { width: "35%" }]} />
          <View style={[styles.line, { width: "85%" }]} />
          <View style={[styles.line, { width: "60%" }]} />
        </Card>
      ))}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or failed state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.error) {
    return <FailedState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}

const useStyles = createStyles((colors) => ({
  emptyState: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxxl },
  action: { width: "100%", maxWidth: MAX_ACTION_WIDTH, marginTop: spacing.xs },
  skeleton: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH, padding: spacing.lg },
  line: { height: spacing.md, borderRadius: radius.badge, backgroundColor: colors.inset },
}));

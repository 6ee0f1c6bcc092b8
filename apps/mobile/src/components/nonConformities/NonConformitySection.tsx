import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NonConformityCard } from "./NonConformityCard";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import {
  countNonConformities,
  listNonConformities,
  type NonConformityLinks,
} from "../../services/nonConformities/list";
import { FailedState } from "../layout";
import { Button, Column, SectionLabel } from "../ui";

const VISIBLE_COUNT = 3;

/** The non-conformities of a record, open ones first. It renders nothing when there are none. */
export function NonConformitySection(links: NonConformityLinks): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = { ...links, status: "all" } as const;
  const { data, error, refetch } = useCacheQuery(["listLinkedNonConformities", filter], async (context) => ({
    summaries: await listNonConformities(context, filter, { offset: 0, limit: VISIBLE_COUNT }),
    totalCount: await countNonConformities(context, filter),
  }));
  if (error) {
    return <FailedState error={error} onRetry={refetch} />;
  }
  if (!data?.totalCount) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionLabel title={t("navigation.nonConformities")} detail={String(data.totalCount)} />
      {data.summaries.map((summary) => (
        <NonConformityCard key={summary.nonConformity.id} summary={summary} />
      ))}
      {data.totalCount > VISIBLE_COUNT && (
        <Button
          label={t("common.seeAll")}
          variant="link"
          onPress={() => navigation.push("NonConformityList", filter)}
        />
      )}
    </Column>
  );
}

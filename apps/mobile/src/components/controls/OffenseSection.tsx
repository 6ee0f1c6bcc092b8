import { OFFENSE_FAMILIES } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useLanguage } from "../../hooks/useFormatter";
import { ListRow, Section } from "../ui";

/** The offense families of a process or an obligation. */
export function OffenseSection({ offenseKeys }: { offenseKeys: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  // A restricted cache lacks the other processes of the family, so its risk map would misstate them.
  const canOpenRiskMap = usePermission("records.readAll");
  const families = OFFENSE_FAMILIES.filter(({ key }) => offenseKeys.includes(key));
  return families.length === 0 ? null : (
    <Section title={t("processes.offenseFamilies")}>
      {families.map(({ key, name, article }) => (
        <ListRow
          key={key}
          icon="gavel"
          title={name[language]}
          description={t("controls.article", { article })}
          onPress={canOpenRiskMap ? () => navigation.navigate("OffenseFamily", { offenseKey: key }) : undefined}
        />
      ))}
    </Section>
  );
}

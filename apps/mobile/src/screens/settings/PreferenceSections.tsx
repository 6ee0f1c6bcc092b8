import { languageSchema } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../../components/fields";
import { ListRow, Section, Switch, type IconName } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { usePreferences, useRuntime } from "../../hooks/useRuntime";
import { updateOwnPreferences } from "../../services/members/preferences";
import { updatePreferences } from "../../services/runtime";

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  value: Value;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => unknown;
}

function ChoiceRow<Value extends string>({
  icon,
  title,
  value,
  values,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={title} description={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          source={values.map((option) => ({ value: option, label: getLabel(option) }))}
          selectedValues={[value]}
          onSelect={(selectedValue) => onChange(selectedValue as Value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** These preferences belong to the membership, because the server sends the mail. */
export function MailSection(): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const updateMailPreferences = useCommand(updateOwnPreferences);
  return (
    <Section title={t("settings.mail.title")} gap="xs">
      <Switch
        label={t("settings.mail.digest")}
        description={t("settings.mail.digestHint")}
        isOn={member.isDigestEnabled}
        onChange={(isDigestEnabled) => updateMailPreferences({ isDigestEnabled })}
      />
      <ChoiceRow
        icon="translate"
        title={t("settings.mail.language")}
        value={member.language}
        values={languageSchema.options}
        getLabel={(language) => t(`values.language.${language}`)}
        onChange={(language) => updateMailPreferences({ language })}
      />
    </Section>
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const preferences = usePreferences();
  const updateAction = useAsyncAction(updatePreferences);
  return (
    <Section title={t("settings.appearance.title")}>
      <ChoiceRow
        icon="language"
        title={t("settings.appearance.language")}
        value={preferences.language}
        values={["system", ...languageSchema.options] as const}
        getLabel={(language) => t(language === "system" ? "settings.appearance.system" : `values.language.${language}`)}
        onChange={(language) => updateAction.run(runtime, { language })}
      />
      <ChoiceRow
        icon="contrast"
        title={t("settings.appearance.theme")}
        value={preferences.theme}
        values={["system", "light", "dark"] as const}
        getLabel={(theme) => t(`settings.appearance.${theme}`)}
        onChange={(theme) => updateAction.run(runtime, { theme })}
      />
    </Section>
  );
}

import { changePasswordSchema, MIN_PASSWORD_LENGTH } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../../api/errors";
import { PasswordField } from "../../components/fields";
import { Page } from "../../components/layout";
import { Button } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useAccount } from "../../hooks/useAccount";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { createContext } from "../../services/context";
import { changePassword } from "../../services/session/password";
import type { ScreenProps } from "../routeTypes";

/** It keeps no draft, because a password must never reach the device database. */
export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const getErrorMessage = useErrorMessage();
  const form = useSchemaForm(changePasswordSchema, { currentPassword: "", newPassword: "" });

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await changePassword(createContext(account), request);
      showToast("success", t("settings.password.changed"));
      navigation.goBack();
    } catch (error) {
      if (hasErrorCode(error, "current_password_incorrect")) {
        form.setError("currentPassword", { message: getErrorMessage(error) }, { shouldFocus: true });
      } else {
        showToast("error", getErrorMessage(error));
      }
    }
  });

  return (
    <Page footer={<Button label={t("common.save")} isLoading={form.formState.isSubmitting} onPress={submitForm} />}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t("settings.password.current")}
        isRequired
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t("settings.password.new")}
        hint={t("settings.password.hint", { count: MIN_PASSWORD_LENGTH })}
        isRequired
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Page>
  );
}

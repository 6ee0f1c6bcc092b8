import { loginSchema } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AuthPage } from "./AuthPage";
import { EmailField, PasswordField, TextField } from "../../components/fields";
import { Button, Column, Notice, Text, Touchable } from "../../components/ui";
import { useAsyncAction } from "../../hooks/useCommand";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useRuntime, useSessionState } from "../../hooks/useRuntime";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { withMessage } from "../../locales/validation";
import { isValidServerUrl, normalizeServerUrl } from "../../services/session/serverUrl";
import { requestPasswordReset, signIn } from "../../services/session/starting";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const { serverUrl } = useSessionState();
  const [isServerRevealed, setIsServerRevealed] = useState(serverUrl === "");
  const [result, setResult] = useState<{ tone: "success" | "danger"; message: string } | null>(null);

  const serverUrlSchema = z
    .string()
    .transform(normalizeServerUrl)
    .refine((url) => isValidServerUrl(url, runtime.adapters.system), withMessage("auth.serverAddressInvalid"));
  const schema = loginSchema.extend({ serverUrl: serverUrlSchema });
  const form = useSchemaForm(schema, { email: "", password: "", serverUrl });
  const { control } = form;

  const submitForm = form.handleSubmit(async (values) => {
    setResult(null);
    await signIn(runtime, values).catch((error: unknown) =>
      setResult({ tone: "danger", message: getErrorMessage(error) }),
    );
  });

  const resetAction = useAsyncAction(async () => {
    if (await form.trigger(["email", "serverUrl"], { shouldFocus: true })) {
      const request = schema.omit({ password: true }).parse(form.getValues());
      await requestPasswordReset(runtime, request);
      setResult({ tone: "success", message: t("auth.resetSent", { email: request.email }) });
    }
  });

  return (
    <AuthPage subtitle={t("auth.tagline")}>
      {isServerRevealed && (
        <TextField
          control={control}
          name="serverUrl"
          label={t("auth.serverAddress")}
          hint={t("auth.serverAddressHint")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <EmailField
        control={control}
        name="email"
        label={t("auth.email")}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={t("auth.password")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {result && <Notice tone={result.tone} messages={[result.message]} />}
      <Column gap="xs">
        <Button label={t("auth.signIn")} isLoading={form.formState.isSubmitting} onPress={submitForm} />
        <Button
          label={t("auth.forgotPassword")}
          variant="link"
          isLoading={resetAction.isRunning}
          onPress={resetAction.run}
        />
        {!isServerRevealed && (
          <Touchable onPress={() => setIsServerRevealed(true)} style={{ justifyContent: "center" }}>
            <Text variant="small" color="textSecondary" isCentered>
              {t("auth.serverAddress")}
            </Text>
          </Touchable>
        )}
      </Column>
    </AuthPage>
  );
}

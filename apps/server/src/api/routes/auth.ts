import { setTimeout } from "node:timers/promises";

import {
  changePasswordSchema,
  loginResponseSchema,
  loginSchema,
  refreshSchema,
  resetPasswordSchema,
  setPasswordSchema,
} from "@ottempera/domain";
import { z } from "zod";

import { runTransaction } from "../../core/transaction";
import { changePassword, requestPasswordReset, setPassword } from "../../services/auth/passwords";
import { endSession, refreshSession, signIn } from "../../services/auth/sessions";
import { createFailureLimit, createRateLimit } from "../rateLimit";
import type { ApiInstance } from "../types";

const MAX_FAILED_PASSWORD_ATTEMPTS = 10;
const MAX_RESET_REQUESTS = 5;
const ATTEMPT_WINDOW_SECONDS = 15 * 60;
// Hides the time of the commit, which only a known address causes.
const MIN_RESET_RESPONSE_MS = 100;

const config = { permission: "public" } as const;
const emptyResponse = { 200: z.object({}) };

export function registerAuthRoutes(app: ApiInstance): void {
  const { dependencies } = app;
  const limitPasswordAttempts = createFailureLimit(MAX_FAILED_PASSWORD_ATTEMPTS, ATTEMPT_WINDOW_SECONDS);
  const resetRateLimit = createRateLimit(MAX_RESET_REQUESTS, ATTEMPT_WINDOW_SECONDS);

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: loginSchema, response: { 200: loginResponseSchema } } },
    ({ body, ip }) => limitPasswordAttempts(`${body.email} ${ip}`, () => signIn(dependencies, body)),
  );

  app.post(
    "/auth/refresh",
    { config, schema: { summary: "Rotate the tokens", body: refreshSchema, response: { 200: loginResponseSchema } } },
    ({ body }) => runTransaction(dependencies, (transaction) => refreshSession(transaction, body.refreshToken)),
  );

  app.post(
    "/auth/logout",
    { config, schema: { summary: "End the session", body: refreshSchema, response: emptyResponse } },
    async ({ body }) => {
      await runTransaction(dependencies, (transaction) => endSession(transaction, body.refreshToken));
      return {};
    },
  );

  app.post(
    "/auth/reset",
    { config, schema: { summary: "Send a password reset link", body: resetPasswordSchema, response: emptyResponse } },
    async ({ body, ip }) => {
      await resetRateLimit.countAttempt(`${body.email} ${ip}`);
      await Promise.all([
        runTransaction(dependencies, (transaction) => requestPasswordReset(transaction, body.email)),
        setTimeout(MIN_RESET_RESPONSE_MS),
      ]);
      return {};
    },
  );

  app.post(
    "/auth/password",
    {
      config,
      schema: { summary: "Set a password with the token of a link", body: setPasswordSchema, response: emptyResponse },
    },
    async ({ body }) => {
      await setPassword(dependencies, body);
      return {};
    },
  );

  app.post(
    "/auth/change-password",
    {
      config: { permission: "preferences.write" },
      schema: { summary: "Change the caller's password", body: changePasswordSchema, response: emptyResponse },
    },
    async ({ body, session }) => {
      await limitPasswordAttempts(session.userId, () => changePassword(dependencies, session, body));
      return {};
    },
  );
}

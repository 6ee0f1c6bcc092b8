// The page that invitation and reset links open. It is a plain form and needs no script.
import formBody from "@fastify/formbody";
import { ApiError, newPasswordSchema } from "@ottempera/domain";
import type { FastifyReply } from "fastify";
import { z } from "zod";

import type { Dependencies } from "../../core/context";
import { findLinkUserId } from "../../services/auth/passwordLinks";
import { setPassword } from "../../services/auth/passwords";
import { findUserById } from "../../services/auth/users";
import { renderSetPasswordPage, type SetPasswordPageState } from "../pages/setPasswordPage";
import type { ApiInstance } from "../types";

const linkQuerySchema = z.object({ token: z.string().default("") });
const formSchema = z.object({ token: z.string(), password: z.string(), confirmation: z.string() });

function sendPage(reply: FastifyReply, state: SetPasswordPageState): FastifyReply {
  const language = reply.request.headers["accept-language"]?.startsWith("it") ? "it" : "en";
  return reply.type("text/html; charset=utf-8").send(renderSetPasswordPage(language, state));
}

function getLinkState({ database, clock }: Dependencies, token: string): SetPasswordPageState {
  const userId = findLinkUserId(database, token, clock.getCurrentTime());
  const user = userId && findUserById(database, userId);
  return user ? { view: "form", token, email: user.email } : { view: "expired" };
}

async function submitForm(
  dependencies: Dependencies,
  { token, password, confirmation }: z.infer<typeof formSchema>,
): Promise<SetPasswordPageState> {
  const linkState = getLinkState(dependencies, token);
  if (linkState.view !== "form") {
    return linkState;
  }
  if (!newPasswordSchema.safeParse(password).success) {
    return { ...linkState, error: "invalidLength" };
  }
  if (password !== confirmation) {
    return { ...linkState, error: "mismatch" };
  }
  try {
    await setPassword(dependencies, { token, password });
  } catch (error) {
    // A concurrent submission used the link first.
    if (error instanceof ApiError && error.code === "invalid_link") {
      return { view: "expired" };
    }
    throw error;
  }
  return { view: "saved", serverUrl: dependencies.config.PUBLIC_URL };
}

export function registerSetPasswordRoutes(parent: ApiInstance): void {
  // An encapsulated scope, so that no other route accepts form bodies.
  parent.register(async (app: ApiInstance) => {
    await app.register(formBody);

    app.get(
      "/set-password",
      {
        config: { permission: "public" },
        schema: { summary: "Show the set-password page", querystring: linkQuerySchema },
      },
      (request, reply) => sendPage(reply, getLinkState(app.dependencies, request.query.token)),
    );

    app.post(
      "/set-password",
      {
        config: { permission: "public" },
        schema: {
          summary: "Submit the set-password page",
          consumes: ["application/x-www-form-urlencoded"],
          body: formSchema,
        },
      },
      async (request, reply) => sendPage(reply, await submitForm(app.dependencies, request.body)),
    );
  });
}

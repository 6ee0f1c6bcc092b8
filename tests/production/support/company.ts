import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import { createInstallation } from "./installation";
import { TEST_PASSWORD } from "../../../dev/logins";
import { buildSessionHeaders, extractLinkToken, postLogin } from "../../support/accounts";
import { createApiClient, getSuccessBody, sendRequest } from "../../support/apiClient";

/** Sets the test password through the link in `text`, and returns the member's `id` and `session` with an API client. */
export async function acceptInvitation(installation, email, text) {
  const request = { token: extractLinkToken(text), password: TEST_PASSWORD };
  getSuccessBody(await sendRequest(installation, "POST", "/auth/password", request));
  const member = {
    ...createApiClient(installation, () => buildSessionHeaders(member.session)),
    async signIn() {
      member.session = getSuccessBody(await postLogin(installation, email));
      member.id = member.session.memberships[0].memberId;
    },
  };
  await member.signIn();
  return member;
}

/** Follows the deployment guide: build, `create-organization`, start, set the admin's password. */
export async function deployCompany(environment = {}) {
  const installation = await createInstallation();
  Object.assign(installation.environment, environment);
  const options = ["--name=Acme Srl", "--admin-email=admin@example.com", "--admin-name=Test admin"];
  const { output } = await installation.runCli("create-organization", ...options);
  await installation.startServer();
  const admin = await acceptInvitation(installation, "admin@example.com", output);

  return {
    installation,
    admin,
    listStoredFiles: () => readdirSync(join(installation.environment.DATA_DIRECTORY, "attachments")),
    postProcess({ id = randomUUID(), ...fields } = {}) {
      const request = { id, title: "Waste register", type: "legal_obligation", ownerId: admin.id, ...fields };
      return admin.post("/processes", request, { "idempotency-key": id });
    },
  };
}

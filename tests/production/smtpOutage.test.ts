import { expect, it } from "vitest";

import { deployCompany } from "./support/company";
import { waitUntil } from "./support/installation";
import { extractLinkToken } from "../support/accounts";
import { getSuccessBody, sendRequest } from "../support/apiClient";

it("delivers every mail that was queued during an SMTP outage, across a restart", async () => {
  const { installation } = await deployCompany();
  const { smtp } = installation;
  smtp.isAvailable = false;
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
    getSuccessBody(await sendRequest(installation, "POST", "/auth/reset", { email: "admin@example.com" }));
  }
  await waitUntil(() => installation.serverProcess.output.includes('"job":"deliverMail"'));
  await installation.stopServer();
  await installation.startServer();

  smtp.isAvailable = true;
  await waitUntil(() => smtp.receivedMails.length >= 3);

  const request = { token: extractLinkToken(smtp.receivedMails[0].text), password: "a-new-password" };
  expect((await sendRequest(installation, "POST", "/auth/password", request)).status).toBe(200);
  await installation.stopServer();
  expect(smtp.receivedMails).toHaveLength(3);
});

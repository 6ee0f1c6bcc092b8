import { expect, it } from "vitest";

import { deleteExpiredTokens } from "./deleteExpiredTokens";
import { postLogin, requestResetToken } from "../../../../../tests/support/accounts";
import { createCompany } from "../../../../../tests/support/company";
import { passwordTokens, sessionTokens } from "../../models";

it.each([
  ["2027-01-15T09:59:00Z", { sessionCount: 1, linkCount: 1 }],
  ["2027-01-15T10:00:00Z", { sessionCount: 1, linkCount: 0 }],
  ["2027-04-16T09:00:00Z", { sessionCount: 0, linkCount: 0 }],
])("at %s, keeps %j of those issued on 15 January at 09:00", async (time, expectedCounts) => {
  const { server } = await createCompany({ now: "2027-01-15T09:00:00Z" });
  await postLogin(server, "officer@example.com");
  await requestResetToken(server, "officer@example.com");
  server.clock.setTime(time);

  await deleteExpiredTokens(server);

  expect({
    sessionCount: await server.database.$count(sessionTokens),
    linkCount: await server.database.$count(passwordTokens),
  }).toEqual(expectedCounts);
});

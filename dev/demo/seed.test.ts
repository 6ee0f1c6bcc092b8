import { expect, it } from "vitest";

import { seedDemoData } from "./seed";
import { approvalRequests } from "../../apps/server/src/models";
import { createInMemoryApi } from "../fakes/inMemoryApi";

it.each([
  ["29 February", "2028-02-29T09:00:00Z"],
  ["1 January in Rome, while it is 31 December in UTC", "2027-12-31T23:30:00Z"],
])("seeds the whole history on %s", async (_description, now) => {
  const server = await createInMemoryApi({ now });

  await seedDemoData(server);

  const requests = server.database.select().from(approvalRequests).all();
  expect(requests.filter(({ status }) => status === "pending")).toMatchObject([{ amountCents: 3_275_000 }]);
});

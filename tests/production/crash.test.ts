import { expect, it } from "vitest";

import { deployCompany } from "./support/company";
import { indexById, listDamagedAttachments, startWriteLoad } from "./support/writeLoad";
import { getSuccessBody } from "../support/apiClient";

const ROUND_COUNT = Number(process.env.CRASH_ROUND_COUNT ?? 3);
const ROUND_TIMEOUT_MS = 60_000;

it(
  `stores every write exactly once through ${ROUND_COUNT} SIGKILLs during writes and uploads`,
  { timeout: ROUND_COUNT * ROUND_TIMEOUT_MS },
  async () => {
    const company = await deployCompany();
    const { installation, admin } = company;
    let { cursor } = await admin.pullChanges();
    let { eventCount } = getSuccessBody(await admin.get("/audit-events/verification"));

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
      // A long run outlasts an access token.
      await admin.signIn();
      const load = startWriteLoad(company);
      await load.waitForWrites(10 + ((roundIndex * 37) % 100));
      await Promise.all([installation.stopServer("SIGKILL"), load.stopWriters()]);
      await installation.startServer();

      // As a device does, resend only the writes that got no response.
      const expectedRecords = [...load.acknowledgedRecords];
      for (const resendWrite of load.interruptedWrites) {
        expectedRecords.push(getSuccessBody(await resendWrite()));
      }

      const feed = await admin.pullChanges(cursor);
      cursor = feed.cursor;
      eventCount += expectedRecords.length;
      expect(indexById([...feed.records.processes, ...feed.records.attachments])).toEqual(indexById(expectedRecords));
      expect(await listDamagedAttachments(admin, feed.records.attachments)).toEqual([]);
      expect((await admin.get("/audit-events/verification")).body).toMatchObject({ isChainValid: true, eventCount });
    }
  },
);

import { expect, it } from "vitest";

import { formatAuditSentence } from "./auditSentence";

const event = { actorId: "1", action: "update", entityType: "activity", entityLabel: "Fire drill" };

it.each([
  ["Anna changed the activity “Fire drill”", "en", {}],
  ["Anna ha modificato l'attività “Fire drill”", "it", {}],
  ["The system marked as overdue the activity “Fire drill”", "en", { actorId: null, action: "mark_overdue" }],
  ["Anna exported the file “audit-log.csv”", "en", { action: "export", entityLabel: "audit-log.csv" }],
  [
    "Anna changed the exclusion of the offence family “Organised crime”",
    "en",
    { entityType: "offense_exclusion", entityLabel: "organized_crime" },
  ],
])("writes: %s", (expectedSentence, language, fields) => {
  expect(formatAuditSentence({ language, getReferenceName: () => "Anna" }, { ...event, ...fields })).toBe(
    expectedSentence,
  );
});

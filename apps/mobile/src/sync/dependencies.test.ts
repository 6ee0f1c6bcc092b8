import { expect, it } from "vitest";

import { dependsOnItem } from "./dependencies";
import type { OutboxItem } from "../database/schema";

const createdAt = "2027-01-15T09:00:00.000Z";

function buildItem(action, recordId, body = {}, localChanges = []) {
  return { action, recordId, path: `/records/${recordId}`, body, localChanges, createdAt } as OutboxItem;
}

it("holds an edit behind a request that creates its record along with another", () => {
  const activityCreation = { baseRecord: { id: "activity-1", createdAt }, changedFields: {} };
  const adoption = buildItem("create", "process-1", {}, [activityCreation]);

  expect(dependsOnItem(buildItem("update", "activity-1"), adoption)).toBe(true);
});

it("holds a completion behind its record's evidence", () => {
  const evidence = buildItem("create", "attachment-1", { ownerId: "activity-1" });

  expect(dependsOnItem(buildItem("complete", "activity-1"), evidence)).toBe(true);
});

it("does not hold an edit behind its record's evidence", () => {
  const evidence = buildItem("create", "attachment-1", { ownerId: "activity-1" });

  expect(dependsOnItem(buildItem("update", "activity-1"), evidence)).toBe(false);
});

it("does not hold a survey behind an edit of its asset", () => {
  expect(dependsOnItem(buildItem("create", "survey-1", { assetId: "asset-1" }), buildItem("update", "asset-1"))).toBe(
    false,
  );
});

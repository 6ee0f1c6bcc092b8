import { vi } from "vitest";

/** Runs `callback`, and returns the steps of the query plan of each statement that the device's account executed. */
export async function recordQueryPlans(device, callback) {
  const database = [...device.adapters.sqlite.databaseByFileName.values()].at(-1);
  const prepareSpy = vi.spyOn(database, "prepare");
  await callback();
  const statements = prepareSpy.mock.calls.map(([statement]) => String(statement));
  prepareSpy.mockRestore();
  return statements.map((statement) => {
    const parameters = Array.from(statement.matchAll(/\?/g), () => 1);
    return database
      .prepare(`explain query plan ${statement}`)
      .all(parameters)
      .map((step) => step.detail);
  });
}

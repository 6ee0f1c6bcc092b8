import { expect, it } from "vitest";
import { z } from "zod";

import { runSchedules } from "./schedule";

/** A batch shares a server, whose start costs more than a schedule, and bounds the memory of a long run. */
const SCHEDULES_PER_BATCH = 20;
/** Shrinking a failed schedule runs it hundreds of times. */
const BATCH_TIMEOUT_MS = 900_000;

const { SIMULATION_SCHEDULES, SIMULATION_SEED } = z
  .object({
    SIMULATION_SCHEDULES: z.coerce.number().int().positive().default(60),
    SIMULATION_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

const batches = Array.from({ length: Math.ceil(SIMULATION_SCHEDULES / SCHEDULES_PER_BATCH) }, (_, batchIndex) => ({
  seed: SIMULATION_SEED + batchIndex,
  numRuns: Math.min(SCHEDULES_PER_BATCH, SIMULATION_SCHEDULES - batchIndex * SCHEDULES_PER_BATCH),
}));

it.each(batches)(
  "accounts for every change, converges and keeps the audit chain in $numRuns schedules of seed $seed",
  (parameters) => runSchedules(parameters),
  BATCH_TIMEOUT_MS,
);

it("fails when requests carry no Idempotency-Key", async () => {
  const parameters = { seed: 1, numRuns: SCHEDULES_PER_BATCH, endOnFailure: true };

  const simulation = runSchedules(parameters, (device) => device.transport.stripHeader("Idempotency-Key"));

  await expect(simulation).rejects.toThrow("change is not accounted for exactly once");
});

// The long simulation run: the schedules are divided among one project for each core, each with seeds of its own.
import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

const scheduleCount = Number(process.env.SIMULATION_SCHEDULES ?? 10_000);
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const shardCount = availableParallelism();
const schedulesPerShard = Math.ceil(scheduleCount / shardCount);

export default defineConfig({
  test: {
    maxWorkers: shardCount,
    testTimeout: 120_000,
    projects: Array.from({ length: shardCount }, (_, shardIndex) => ({
      extends: true,
      test: {
        name: `shard-${shardIndex}`,
        include: ["tests/simulation/simulation.test.ts"],
        env: {
          SIMULATION_SCHEDULES: String(schedulesPerShard),
          SIMULATION_SEED: String(firstSeed + shardIndex * schedulesPerShard),
        },
      },
    })),
  },
});

import { configDefaults, defineConfig } from "vitest/config";

// These tests call programs that .ci/run installs, so `npm test` leaves them out.
const SYSTEM_TESTS = "tests/system/**/*.test.ts";

// Vitest runs the *.test.ts files in Node. Jest runs the *.test.tsx files, which render the app.
export default defineConfig({
  test: {
    // Tests share no module state, so a worker loads the server's modules once instead of once per file.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    unstubEnvs: true,
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["{apps,packages,dev,tests,benchmarks}/**/*.test.ts"],
          exclude: [...configDefaults.exclude, SYSTEM_TESTS],
        },
      },
      { extends: true, test: { name: "system", include: [SYSTEM_TESTS] } },
    ],
  },
});

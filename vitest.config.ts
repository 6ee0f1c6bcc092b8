import { defineConfig } from "vitest/config";

// Vitest runs the *.test.ts files in Node. Jest runs the *.test.tsx files, which render the app.
export default defineConfig({
  test: {
    include: ["{apps,packages,dev,tests,benchmarks}/**/*.test.ts"],
    // Tests share no module state, so a worker loads the server's modules once instead of once per file.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

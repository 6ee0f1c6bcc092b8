// Packages that publish JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gluestack-ui",
  "@legendapp",
  "@shopify/flash-list",
  "uuid",
  "yaml",
  "fontkit",
  "linebreak",
  "unicode-",
  "dfa",
  "brotli",
  "iconv-lite",
];

export default {
  testTimeout: 180_000,
  // A worker keeps the modules of every file that it ran. At 2 GB it needs longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "512MB",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{apps,tests}/**/*.test.tsx"],
    resolver: "<rootDir>/tests/support/jestResolver.cjs",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/jestServerSetup.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};

// Imports point down each list. Type-only imports are erased before the check.
const LAYERS_BY_ROOT = {
  "apps/mobile/src": [
    "navigation",
    "screens",
    "components",
    "hooks",
    "services",
    "sync",
    "stores",
    "api",
    "database",
    "adapters",
    "locales",
    "theme",
  ],
  "apps/server/src": ["commands", "api", "tasks", "services", "core", "adapters", "models"],
  "packages/domain/src": ["labels", "modules", "rules", "schemas"],
};

const TEST_FILE_PATTERN = "\\.test\\.tsx?$";

function forbidImports(name, fromPattern, to) {
  return { name, severity: "error", from: { path: fromPattern, pathNot: TEST_FILE_PATTERN }, to };
}

const layerRules = Object.entries(LAYERS_BY_ROOT).flatMap(([root, layers]) =>
  layers.slice(1).map((layer, index) =>
    forbidImports(`${layer}-imports-upward`, `^${root}/${layer}/`, {
      path: `^${root}/(${layers.slice(0, index + 1).join("|")})/`,
    }),
  ),
);

module.exports = {
  forbidden: [
    ...layerRules,
    forbidImports("release-imports-tooling", "^(apps|packages)/", { path: "^(dev|tests|benchmarks)/" }),
    forbidImports("app-imports-other-app", "^apps/([^/]+)/", { path: "^apps/", pathNot: "^apps/$1/" }),
    forbidImports("domain-imports-app", "^packages/", { path: "^apps/" }),
    forbidImports("phone-imports-node", "^(packages|apps/mobile/src)/", { dependencyTypes: ["core"] }),
    forbidImports("circular-import", "^(apps|packages)/", { circular: true }),
  ],
  options: { doNotFollow: { path: "node_modules" }, exclude: { path: "^apps/[^/]+/(dist|node_modules|android|ios)/" } },
};

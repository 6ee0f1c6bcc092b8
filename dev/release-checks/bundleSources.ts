import assert from "node:assert/strict";

function isDevelopmentSource(sourcePath: string): boolean {
  const segments = sourcePath.split("/");
  if (segments.includes("node_modules")) {
    return segments.includes("react-native-web");
  }
  return segments.includes("dev") || segments.includes("tests") || /\.test\.tsx?$/.test(sourcePath);
}

/** Throws when a bundle's `sourcePaths` include development tooling, tests or react-native-web. */
export function assertReleaseSources(bundleName: string, sourcePaths: string[]): void {
  assert(
    sourcePaths.some((sourcePath) => sourcePath.includes("packages/domain/src/")),
    `source paths of bundle=${bundleName} are incomplete: none is in packages/domain`,
  );
  const developmentSources = sourcePaths.filter(isDevelopmentSource);
  assert(
    developmentSources.length === 0,
    `bundle=${bundleName} contains development sources: ${developmentSources.join(", ")}`,
  );
}

import type { OffenseFamily } from "../../modules";
import { ApiError, type OffenseExclusion, type RiskLevel } from "../../schemas";

export const OFFENSE_STATUSES = ["mapped", "not_assessed", "excluded"] as const;
export type OffenseStatus = (typeof OFFENSE_STATUSES)[number];

/** The number of unarchived processes of one risk level that link to one offense family. */
export interface OffenseProcessCount {
  offenseKey: string;
  riskLevel: RiskLevel;
  processCount: number;
}

export interface RiskMapEntry {
  family: OffenseFamily;
  status: OffenseStatus;
  /** Highest risk first. */
  processCounts: OffenseProcessCount[];
  exclusion: OffenseExclusion | null;
}

const RISK_LEVELS_DESCENDING: RiskLevel[] = ["high", "medium", "low"];

/** A linked process prevails over an earlier exclusion, so an exclusion never hides a process at risk. */
function getOffenseStatus(hasProcesses: boolean, hasExclusion: boolean): OffenseStatus {
  if (hasProcesses) {
    return "mapped";
  }
  return hasExclusion ? "excluded" : "not_assessed";
}

/** Art. 6(2)(a): every offense family is mapped, excluded with a reason, or not assessed. */
export function buildRiskMap(
  families: OffenseFamily[],
  allCounts: OffenseProcessCount[],
  exclusions: OffenseExclusion[],
): RiskMapEntry[] {
  return families.map((family) => {
    const processCounts = RISK_LEVELS_DESCENDING.flatMap((level) =>
      allCounts.filter(({ offenseKey, riskLevel }) => offenseKey === family.key && riskLevel === level),
    );
    const exclusion = exclusions.find(({ offenseKey }) => offenseKey === family.key) ?? null;
    return { family, processCounts, exclusion, status: getOffenseStatus(processCounts.length > 0, exclusion !== null) };
  });
}

export function getRiskMapEntry(riskMap: RiskMapEntry[], offenseKey: string): RiskMapEntry {
  const entry = riskMap.find(({ family }) => family.key === offenseKey);
  if (!entry) {
    throw new ApiError("not_found", `offenseKey=${offenseKey} is not in the catalog`);
  }
  return entry;
}

/** Art. 6(2)(a): a family can be excluded only while no process is exposed to it. */
export function assertOffenseExcludable({ family, status }: RiskMapEntry): void {
  if (status === "mapped") {
    throw new ApiError(
      "offense_family_mapped",
      `art. 6(2)(a): processes link to offenseKey=${family.key}; unlink or archive them before excluding it`,
    );
  }
  if (status === "excluded") {
    throw new ApiError("duplicate_offense_exclusion", `offenseKey=${family.key} is already excluded`);
  }
}

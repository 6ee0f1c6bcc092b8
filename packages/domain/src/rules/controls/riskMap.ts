import { ApiError } from "../../schemas";

export const OFFENSE_STATUSES = ["mapped", "not_assessed", "excluded"] as const;
export type OffenseStatus = (typeof OFFENSE_STATUSES)[number];

/** Art. 6(2)(a). A linked process prevails over an earlier exclusion, so an exclusion never hides a process at risk. */
export function getOffenseStatus(processCount: number, hasExclusion: boolean): OffenseStatus {
  if (processCount > 0) {
    return "mapped";
  }
  return hasExclusion ? "excluded" : "not_assessed";
}

/** Art. 6(2)(a): a family can be excluded only while no process is exposed to it. */
export function assertOffenseExcludable(offenseKey: string, status: OffenseStatus): void {
  if (status === "mapped") {
    throw new ApiError(
      "offense_family_mapped",
      `art. 6(2)(a): processes link to offenseKey=${offenseKey}; unlink or archive them before excluding it`,
    );
  }
  if (status === "excluded") {
    throw new ApiError("duplicate_offense_exclusion", `offenseKey=${offenseKey} is already excluded`);
  }
}

import { ApiError, MAX_UNIT_DEPTH, type OrgUnit } from "../../schemas";
import { listAncestorUnitIds } from "../units";

/** What a unit holds directly. Deactivated members count, because they can be reactivated. */
export interface UnitContents {
  childCount: number;
  memberCount: number;
  siteCount: number;
}

export function getRootUnit(units: OrgUnit[]): OrgUnit {
  const rootUnit = units.find((unit) => unit.parentId === null);
  if (!rootUnit) {
    throw new Error(`none of ${units.length} units has parentId=null`);
  }
  return rootUnit;
}

function countSubtreeLevels(units: OrgUnit[], unitId: string): number {
  const children = units.filter((unit) => unit.parentId === unitId);
  return 1 + Math.max(0, ...children.map((child) => countSubtreeLevels(units, child.id)));
}

/** Checks that `unitId`, which is new or is moving with its descendants, can be a child of `parentId`. */
export function assertValidUnitParent(units: OrgUnit[], unitId: string, parentId: string): void {
  const ancestorIds = listAncestorUnitIds(units, parentId);
  if (ancestorIds.includes(unitId)) {
    throw new ApiError("unit_cycle", `parentId=${parentId} is in the subtree of unitId=${unitId}`);
  }
  const depth = ancestorIds.length + countSubtreeLevels(units, unitId);
  if (depth > MAX_UNIT_DEPTH) {
    throw new ApiError("unit_too_deep", `depth=${depth} exceeds ${MAX_UNIT_DEPTH}`, { maxDepth: MAX_UNIT_DEPTH });
  }
}

/** Returns every reason why `unit` cannot be deleted. */
export function listUnitDeletionBlockers(unit: OrgUnit, contents: UnitContents): ApiError[] {
  if (unit.parentId === null) {
    return [new ApiError("unit_is_root", `unitId=${unit.id} is the root unit and cannot be deleted`)];
  }
  const checks = [
    { code: "unit_has_children", count: contents.childCount, contentName: "child units" },
    { code: "unit_has_members", count: contents.memberCount, contentName: "members" },
    { code: "unit_has_sites", count: contents.siteCount, contentName: "sites" },
  ] as const;
  return checks
    .filter(({ count }) => count > 0)
    .map(
      ({ code, count, contentName }) =>
        new ApiError(code, `unitId=${unit.id} still holds ${count} ${contentName}`, { count }),
    );
}

import type { OrgUnit } from "../schemas";

type UnitLink = Pick<OrgUnit, "id" | "parentId">;

/** Returns `unitId` and its ancestors, nearest first. */
export function listAncestorUnitIds(units: UnitLink[], unitId: string): string[] {
  const parentId = units.find((unit) => unit.id === unitId)?.parentId;
  return parentId ? [unitId, ...listAncestorUnitIds(units, parentId)] : [unitId];
}

/** Returns `unitId` and its descendants, depth first. */
export function listSubtreeUnitIds(units: UnitLink[], unitId: string): string[] {
  const children = units.filter((unit) => unit.parentId === unitId);
  return [unitId, ...children.flatMap((child) => listSubtreeUnitIds(units, child.id))];
}

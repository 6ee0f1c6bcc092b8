// Both traversals end on a cycle, which a device's cache has when a queued move meets another admin's opposite move.
import type { Member, OrgUnit } from "../schemas";
import { hasPermission } from "./permissions";

type UnitLink = Pick<OrgUnit, "id" | "parentId">;

/** Returns `unitId` and its ancestors, nearest first. */
export function listAncestorUnitIds(units: UnitLink[], unitId: string): string[] {
  const ancestorIds: string[] = [];
  let nextId: string | null | undefined = unitId;
  while (nextId && !ancestorIds.includes(nextId)) {
    ancestorIds.push(nextId);
    nextId = units.find((unit) => unit.id === nextId)?.parentId;
  }
  return ancestorIds;
}

/** Returns `unitId` and its descendants, depth first. */
export function listSubtreeUnitIds(units: UnitLink[], unitId: string): string[] {
  const otherUnits = units.filter((unit) => unit.id !== unitId);
  const children = otherUnits.filter((unit) => unit.parentId === unitId);
  return [unitId, ...children.flatMap((child) => listSubtreeUnitIds(otherUnits, child.id))];
}

/** Returns true when `member` can see the sites of `unitId`. */
export function isUnitInScope(member: Member, unitId: string, units: UnitLink[]): boolean {
  return hasPermission(member.role, "records.readAll") || listAncestorUnitIds(units, unitId).includes(member.unitId);
}

import { ApiError, type Member, type Process } from "../../schemas";
import { buildInactiveMemberError } from "../memberStatus";
import { hasPermission } from "../permissions";

/** Admins and officers write every process; an approver writes only the authorization processes that they own. */
export function canWriteProcess(member: Member, process: Pick<Process, "type" | "ownerId">): boolean {
  const isOwnAuthorization = process.type === "authorization" && process.ownerId === member.id;
  return hasPermission(member.role, isOwnAuthorization ? "processes.writeOwn" : "processes.write");
}

export function assertCanWriteProcess(member: Member, process: Pick<Process, "type" | "ownerId">): void {
  if (!canWriteProcess(member, process)) {
    throw new ApiError(
      "forbidden",
      `role=${member.role} cannot write a process with type=${process.type} and ownerId=${process.ownerId}`,
    );
  }
}

/** Returns why `owner` cannot own a process, or null. An existing process then needs reassignment. */
export function findOwnerError(owner: Member): ApiError | null {
  const details = { name: owner.displayName };
  if (!owner.active) {
    return buildInactiveMemberError(owner);
  }
  if (!hasPermission(owner.role, "activities.perform")) {
    return new ApiError("owner_read_only", `ownerId=${owner.id} has read-only role=${owner.role}`, details);
  }
  return null;
}

export function assertValidOwner(owner: Member): void {
  const ownerError = findOwnerError(owner);
  if (ownerError) {
    throw ownerError;
  }
}

import type { Member, Process } from "../../schemas";
import { hasPermission } from "../permissions";

/** Admins and officers write every process; an approver writes only the authorization processes that they own. */
export function canWriteProcess(member: Member, process: Pick<Process, "type" | "ownerId">): boolean {
  const isOwnAuthorization = process.type === "authorization" && process.ownerId === member.id;
  return hasPermission(member.role, isOwnAuthorization ? "processes.writeOwn" : "processes.write");
}

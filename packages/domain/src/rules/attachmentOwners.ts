// Who can add and remove the attachments of each kind of record, and until when.
import {
  ApiError,
  type Attachment,
  type AttachmentOwnerType,
  type COLLECTION_BY_OWNER_TYPE,
  type Member,
  type RecordByCollection,
} from "../schemas";
import { canPerformActivity, isActivityFinished } from "./activities";
import { hasPermission } from "./permissions";
import { canWriteProcess, isApprovalStep } from "./processes";

type OwnerByType = { [Type in AttachmentOwnerType]: RecordByCollection[(typeof COLLECTION_BY_OWNER_TYPE)[Type]] };
export type AttachmentOwner = OwnerByType[AttachmentOwnerType];

interface OwnerRule<Owner> {
  isPermitted(member: Member, owner: Owner): boolean;
  acceptsAddition(owner: Owner): boolean;
  acceptsRemoval(owner: Owner): boolean;
}

const OWNER_RULES: { [Type in AttachmentOwnerType]: OwnerRule<OwnerByType[Type]> } = {
  activity: {
    isPermitted: canPerformActivity,
    acceptsAddition: (activity) => !isActivityFinished(activity),
    acceptsRemoval: () => true,
  },
  survey: {
    isPermitted: (member, survey) =>
      survey.surveyorId === member.id || hasPermission(member.role, "attachments.manage"),
    acceptsAddition: () => true,
    acceptsRemoval: () => false,
  },
  approval: {
    isPermitted: (member, request) => request.requesterId === member.id,
    acceptsAddition: (request) => request.status === "pending",
    acceptsRemoval: () => true,
  },
  process: {
    isPermitted: canWriteProcess,
    acceptsAddition: (process) => process.status !== "pending_approval",
    // The files that approvers saw stay with an approved process.
    acceptsRemoval: (process) => process.status === "draft" || !process.steps.some(isApprovalStep),
  },
  non_conformity: {
    isPermitted: (member, { assigneeId, openedBy }) =>
      hasPermission(
        member.role,
        [assigneeId, openedBy].includes(member.id) ? "nonConformities.open" : "nonConformities.write",
      ),
    acceptsAddition: (nonConformity) => nonConformity.status === "open",
    acceptsRemoval: () => true,
  },
  model_version: {
    isPermitted: (member) => hasPermission(member.role, "controls.write"),
    acceptsAddition: () => true,
    acceptsRemoval: () => false,
  },
};

/** Returns why `member` cannot add an attachment to `owner`, or null. */
export function findAttachError(
  member: Member,
  ownerType: AttachmentOwnerType,
  owner: AttachmentOwner,
): ApiError | null {
  const rule: OwnerRule<AttachmentOwner> = OWNER_RULES[ownerType];
  if (!hasPermission(member.role, "attachments.write") || !rule.isPermitted(member, owner)) {
    return new ApiError("forbidden", `memberId=${member.id} cannot change the attachments of ownerId=${owner.id}`);
  }
  if (owner.archivedAt !== null || !rule.acceptsAddition(owner)) {
    return new ApiError("attachment_immutable", `the attachments of ownerId=${owner.id} can no longer change`);
  }
  return null;
}

/** Returns why `member` cannot remove `attachment` from `owner`, or null. */
export function findDetachError(member: Member, attachment: Attachment, owner: AttachmentOwner): ApiError | null {
  const rule: OwnerRule<AttachmentOwner> = OWNER_RULES[attachment.ownerType];
  if (attachment.uploadedBy !== member.id && !hasPermission(member.role, "attachments.manage")) {
    return new ApiError("forbidden", `memberId=${member.id} did not upload attachmentId=${attachment.id}`);
  }
  if (!rule.acceptsRemoval(owner)) {
    return new ApiError(
      "attachment_immutable",
      `attachmentId=${attachment.id} is a permanent part of ownerId=${owner.id}`,
    );
  }
  return findAttachError(member, attachment.ownerType, owner);
}

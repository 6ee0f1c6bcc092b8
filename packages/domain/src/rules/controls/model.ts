import {
  ApiError,
  type Attachment,
  type CalendarDate,
  type ModelAcknowledgement,
  type ModelVersion,
} from "../../schemas";

/**
 * The `obligationKey` of the process that holds the reviews of art. 7(4)(a). It is not in the catalog: the periodic
 * review there always has an open occurrence, which would suppress every review that an event calls for.
 */
export const UNSCHEDULED_REVIEW_KEY = "unscheduled_model_review";

/** Latest resolution first. Of two versions with one date, the one that was recorded later comes first. */
export function sortModelVersions(versions: ModelVersion[]): ModelVersion[] {
  return [...versions].sort(
    (first, second) =>
      second.resolutionDate.localeCompare(first.resolutionDate) || second.createdAt.localeCompare(first.createdAt),
  );
}

/** Art. 6(1)(a): the version in force on `date` is the last one that the board had adopted by then. */
export function findVersionInForce(versions: ModelVersion[], date: CalendarDate): ModelVersion | null {
  return sortModelVersions(versions).find((version) => version.resolutionDate <= date) ?? null;
}

export function hasModelDocument(attachments: Pick<Attachment, "mime">[]): boolean {
  return attachments.some((attachment) => attachment.mime === "application/pdf");
}

/** Art. 6(1)(a): what members have acknowledged cannot be renamed, backdated, given more files or removed. */
export function assertVersionUnacknowledged(
  version: Pick<ModelVersion, "id">,
  acknowledgements: ModelAcknowledgement[],
): void {
  if (acknowledgements.length > 0) {
    throw new ApiError(
      "model_version_acknowledged",
      `art. 6(1)(a): modelVersionId=${version.id} has acknowledgementCount=${acknowledgements.length}; record a new version instead`,
    );
  }
}

/** A version with its own attachments and acknowledgements. */
export interface ModelVersionState {
  modelVersion: ModelVersion;
  attachments: Attachment[];
  acknowledgements: ModelAcknowledgement[];
}

/** Art. 6(1)(a): a member acknowledges, once, an adopted version whose text they can read. */
export function findAcknowledgementError(
  { modelVersion: { id, resolutionDate }, attachments, acknowledgements }: ModelVersionState,
  memberId: string,
  today: CalendarDate,
): ApiError | null {
  if (resolutionDate > today) {
    return new ApiError("model_version_not_adopted", `resolutionDate=${resolutionDate} is after today=${today}`);
  }
  if (!hasModelDocument(attachments)) {
    return new ApiError("model_document_required", `acknowledging modelVersionId=${id} requires its PDF attachment`);
  }
  if (acknowledgements.some((acknowledgement) => acknowledgement.memberId === memberId)) {
    return new ApiError("duplicate_acknowledgement", `memberId=${memberId} has acknowledged modelVersionId=${id}`);
  }
  return null;
}

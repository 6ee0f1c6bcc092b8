import type { Obligation } from "../../modules";
import { ApiError, type Activity, type AdoptionSubject } from "../../schemas";

export type SubjectReference = Partial<Pick<Activity, "siteId" | "subjectName">>;

const FIELD_BY_SUBJECT_TYPE = {
  organization: null,
  site: "siteId",
  asset: "siteId",
  unit: "subjectName",
  person: "subjectName",
  contractor: "subjectName",
} as const;

/** Returns the activity field that identifies a subject of `obligation`; null when the subject is the organization. */
export function getSubjectField(obligation: Obligation): keyof SubjectReference | null {
  return FIELD_BY_SUBJECT_TYPE[obligation.subjectType];
}

/** Names that differ only in case, spacing or the form of an apostrophe have the same key. */
export function getSubjectKey(obligation: Obligation, subject: SubjectReference): string {
  const fieldName = getSubjectField(obligation);
  const value = fieldName === null ? "" : (subject[fieldName] ?? "");
  return value.normalize("NFC").replace(/\s+/g, " ").replace(/[‘’]/g, "'").toLowerCase();
}

/** A one-off activity in the obligation's process does not cover its subject. */
export function isObligationOccurrence(
  obligation: Obligation,
  activity: Pick<Activity, "recurrence" | "assetCategory">,
): boolean {
  return activity.recurrence !== "none" && activity.assetCategory === obligation.assetCategory;
}

/** Returns the `subjects` that are not among `coveredSubjects`, each once. */
export function listUncoveredSubjects<Subject extends SubjectReference>(
  obligation: Obligation,
  subjects: Subject[],
  coveredSubjects: SubjectReference[],
): Subject[] {
  const seenKeys = new Set(coveredSubjects.map((subject) => getSubjectKey(obligation, subject)));
  const uncoveredSubjects: Subject[] = [];
  for (const subject of subjects) {
    const subjectKey = getSubjectKey(obligation, subject);
    if (!seenKeys.has(subjectKey)) {
      seenKeys.add(subjectKey);
      uncoveredSubjects.push(subject);
    }
  }
  return uncoveredSubjects;
}

export function assertValidSubject(obligation: Obligation, subject: AdoptionSubject): void {
  for (const fieldName of ["siteId", "subjectName"] as const) {
    const isRequired = fieldName === getSubjectField(obligation);
    if (isRequired !== (subject[fieldName] !== undefined)) {
      const message = `subjectType=${obligation.subjectType} ${isRequired ? "requires" : "forbids"} ${fieldName} in subject id=${subject.id}`;
      throw new ApiError("adoption_subject_invalid", message);
    }
  }
}

import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";

/** The officer owns the process and the operator is the assignee. Each subject gets an activity id. */
export function buildAdoption({ officer, operator }, { subjects = [{}], ...fields } = {}) {
  return {
    id: randomUUID(),
    ownerId: officer.id,
    assigneeId: operator.id,
    dateType: "first_due",
    date: "2027-01-31",
    subjects: subjects.map((subject) => ({ id: randomUUID(), ...subject })),
    ...fields,
  };
}

export async function listOpenActivities({ officer }, processId) {
  return getSuccessBody(await officer.get(`/activities?processId=${processId}&status=open`)).items;
}

/** Adopts an obligation of an enabled module as the officer, and returns its process and open activities. */
export async function adoptObligation(company, obligationKey, fields) {
  const process = getSuccessBody(
    await company.officer.post(`/obligations/${obligationKey}/adopt`, buildAdoption(company, fields)),
  );
  return { process, activities: await listOpenActivities(company, process.id) };
}

/** Checks the checklist and attaches evidence as the operator, and returns the activity's new version. */
export async function satisfyPrerequisites({ operator }, { id, version, checklistItems }) {
  const checkedItems = checklistItems.map((item) => ({ ...item, checked: true }));
  const activity = getSuccessBody(await operator.patch(`/activities/${id}`, { version, checklistItems: checkedItems }));
  getSuccessBody(await operator.uploadAttachment("activity", id));
  return activity.version;
}

/** Completes `activity` as the operator, after the checklist and evidence that it requires, and returns the next one. */
export async function performActivity(company, activity, completionFields = {}) {
  const version = activity.assetCategory === null ? await satisfyPrerequisites(company, activity) : activity.version;
  getSuccessBody(await company.operator.post(`/activities/${activity.id}/complete`, { version, ...completionFields }));
  return (await listOpenActivities(company, activity.processId)).find(({ seriesId }) => seriesId === activity.seriesId);
}

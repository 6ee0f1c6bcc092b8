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

/** Completes `activity` as the operator, after the checklist and evidence that it requires, and returns the next one. */
export async function performActivity(company, activity, completionFields = {}) {
  const { operator } = company;
  let { version } = activity;
  if (activity.assetCategory === null) {
    const checklistItems = activity.checklistItems.map((item) => ({ ...item, checked: true }));
    ({ version } = getSuccessBody(await operator.patch(`/activities/${activity.id}`, { version, checklistItems })));
    getSuccessBody(await operator.uploadAttachment("activity", activity.id));
  }
  getSuccessBody(await operator.post(`/activities/${activity.id}/complete`, { version, ...completionFields }));
  return (await listOpenActivities(company, activity.processId)).find(({ seriesId }) => seriesId === activity.seriesId);
}

import {
  getIntervalMonths,
  getRecurrenceFields,
  isActivityFinished,
  VALUE_LABELS,
  type Activity,
  type Process,
  type Site,
} from "@ottempera/domain";

import { findOccurrence, hasDueDate } from "./occurrences";
import type { OrganizationContext } from "../../../core/context";
import { generateRecordId } from "../../../core/recordId";
import { getLinkedRecord } from "../../../core/recordQueries";
import { createActivity, updateActivity } from "../../activities/editing";
import { formatBoolean, formatInterval } from "../cells/keywords";
import { CellError, requireValue, type RowValues } from "../cells/values";
import type { Importer, RowContext } from "../importer";
import { findAsset } from "../references/assets";
import { getAssigneeId, indexMembers } from "../references/members";
import { createReferencedProcess, findProcess, indexProcesses } from "../references/processes";
import type { IndexKey } from "../references/recordIndex";
import { createReferencedSite, findSite, indexSites, type SiteReference } from "../references/sites";
import { iterateRecords } from "../storedRecords";

const DUE_DATE_REASONS = { en: "Imported from the file", it: "Importazione dal file" };

interface ActivityNames {
  processTitle: string;
  title: string;
  siteName?: string;
  siteAddress?: string;
  assetCode?: string;
  subjectName?: string | null;
}

/** The key holds names and not ids, so that it also finds an activity whose process, site or asset is archived. */
function buildActivityKey({
  processTitle,
  title,
  siteName,
  siteAddress,
  assetCode,
  subjectName,
}: ActivityNames): IndexKey {
  return ["activity", processTitle, title, siteName ?? "", siteAddress ?? "", assetCode ?? "", subjectName ?? ""];
}

function getActivityNames(context: OrganizationContext, activity: Activity, process: Process): ActivityNames {
  const site = activity.siteId === null ? undefined : getLinkedRecord(context, "sites", activity.siteId);
  return {
    processTitle: process.title,
    title: activity.title,
    siteName: site?.name,
    siteAddress: site?.addressText,
    assetCode: activity.assetId === null ? undefined : getLinkedRecord(context, "assets", activity.assetId).code,
    subjectName: activity.subjectName,
  };
}

/** An asset code is unique only within its site, so a row with an asset needs the site. */
function getSiteReference(values: RowValues): SiteReference | undefined {
  const needsSite = (values.siteId ?? values.siteAddress ?? values.assetId) !== undefined;
  return needsSite ? { field: "siteId", name: requireValue(values, "siteId"), address: values.siteAddress } : undefined;
}

function getAssetId(context: RowContext, site: Site, code: string): string {
  const asset = findAsset(context, site.id, code);
  if (!asset) {
    throw new CellError("assetId", "import_value_unknown", `site "${site.name}" has no asset with this code`);
  }
  return asset.id;
}

function addActivity(context: RowContext, values: RowValues, process: Process, site: Site | undefined): Activity {
  return createActivity(context, {
    id: generateRecordId(),
    processId: process.id,
    title: requireValue(values, "title"),
    dueDate: requireValue(values, "dueDate"),
    assigneeId: getAssigneeId(context, requireValue(values, "assigneeId")),
    ...getRecurrenceFields(values.recurrence ?? null),
    siteId: site?.id,
    assetId: site && values.assetId && getAssetId(context, site, values.assetId),
    subjectName: values.subjectName,
    requiresEvidence: values.requiresEvidence,
  });
}

function updateOccurrence(context: RowContext, activity: Activity, values: RowValues, assigneeId?: string): Activity {
  const { dueDate, recurrence, requiresEvidence } = values;
  return updateActivity(context, activity.id, {
    version: activity.version,
    assigneeId,
    requiresEvidence,
    dueDate: hasDueDate(activity, dueDate) ? undefined : dueDate,
    reason: `${DUE_DATE_REASONS[context.organization.language]} ${context.fileName}`.trim(),
    ...(recurrence !== undefined && recurrence !== getIntervalMonths(activity) && getRecurrenceFields(recurrence)),
  });
}

export const activityImporter: Importer<Activity> = {
  keyField: "title",

  async fillIndex(context, index) {
    await indexMembers(context, index);
    await indexSites(context, index);
    await indexProcesses(context, index);
    for await (const activity of iterateRecords(context, "activities")) {
      const process = getLinkedRecord(context, "processes", activity.processId);
      index.addId(activity.id, [buildActivityKey(getActivityNames(context, activity, process))]);
    }
  },

  saveRow(context, values) {
    const process = findProcess(context, values);
    const siteReference = getSiteReference(values);
    const site = siteReference && findSite(context, siteReference);
    const key = buildActivityKey({
      processTitle: process?.title ?? requireValue(values, "processId"),
      title: requireValue(values, "title"),
      siteName: site?.name ?? values.siteId,
      siteAddress: site?.addressText ?? values.siteAddress,
      assetCode: values.assetId,
      subjectName: values.subjectName,
    });
    const assigneeId = values.assigneeId && getAssigneeId(context, values.assigneeId);
    const occurrences = context.index
      .listIds(key)
      .map((id) => getLinkedRecord(context, "activities", id))
      .filter(({ processId }) => process === undefined || processId === process.id);
    const activity = findOccurrence(occurrences, values.dueDate, assigneeId);
    if (activity) {
      const record = isActivityFinished(activity) ? activity : updateOccurrence(context, activity, values, assigneeId);
      return { matchedRecord: activity, record };
    }
    const record = addActivity(
      context,
      values,
      process ?? createReferencedProcess(context, values),
      site ?? (siteReference && createReferencedSite(context, siteReference)),
    );
    context.effects.indexEntries.push({ id: record.id, keys: [key] });
    return { record };
  },

  formatRecord(context, activity, language) {
    const process = getLinkedRecord(context, "processes", activity.processId);
    const { siteName, siteAddress, assetCode } = getActivityNames(context, activity, process);
    return {
      processId: process.title,
      title: activity.title,
      dueDate: activity.dueDate,
      recurrence: formatInterval(getIntervalMonths(activity), language),
      assigneeId: getLinkedRecord(context, "members", activity.assigneeId).email,
      siteId: siteName,
      siteAddress,
      assetId: assetCode,
      subjectName: activity.subjectName,
      requiresEvidence: formatBoolean(activity.requiresEvidence, language),
      processType: VALUE_LABELS[language].processType[process.type],
      processReference: process.reference,
    };
  },
};

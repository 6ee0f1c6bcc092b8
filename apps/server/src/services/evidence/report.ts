import { findVersionInForce, sortModelVersions, type ModelVersion } from "@ottempera/domain";

import {
  ACTIVITY_COLUMNS,
  APPROVAL_COLUMNS,
  NON_CONFORMITY_COLUMNS,
  SUPERVISORY_COLUMNS,
  type ColumnName,
  type Columns,
} from "./columns";
import type { ExportContext } from "./exportContext";
import type { Findings } from "./findings";
import type { EvidenceManifest } from "./format";
import type { PdfBlock, PdfReport } from "../../core/pdf";
import { listRecords } from "../../core/recordQueries";
import { getRiskMap } from "../riskMap";
import { listKindCounts, MAX_LISTED_COUNT } from "../supervisory/summary";

const MAX_CELL_LENGTH = 300;

/** Returns the model versions that were in force at some time in the period, latest first. */
export function listPeriodVersions(context: ExportContext): ModelVersion[] {
  const { from, to } = context.period;
  const versions = sortModelVersions(listRecords(context, "modelVersions"));
  const initialVersion = findVersionInForce(versions, from);
  return versions.filter(
    (version) => version === initialVersion || (version.resolutionDate > from && version.resolutionDate <= to),
  );
}

function buildParagraph(text: string): PdfBlock {
  return { type: "paragraph", text };
}

/** `weights` selects the columns and gives their relative widths. */
function buildTable<Item>(
  context: ExportContext,
  items: Item[],
  columns: Columns<Item>,
  weights: Partial<Record<ColumnName, number>>,
): PdfBlock {
  const selectedColumns = Object.entries(weights) as [ColumnName, number][];
  function formatCell(item: Item, name: ColumnName): string {
    const text = String(columns[name]?.(item, context) ?? "");
    return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}…` : text;
  }
  return {
    type: "table",
    columns: selectedColumns.map(([name, weight]) => ({ header: context.text.columns[name], weight })),
    rows: items.map((item) => selectedColumns.map(([name]) => formatCell(item, name))),
    emptyText: context.text.none,
  };
}

function buildListSection(
  context: ExportContext,
  title: string,
  counts: [string, number][],
  listTitle: string,
  table: PdfBlock,
): PdfBlock[] {
  const totalCount = counts.reduce((sum, [, count]) => sum + count, 0);
  const heading: PdfBlock = { type: "heading", text: `${title}: ${totalCount}` };
  if (totalCount === 0) {
    return [heading];
  }
  const countLines = counts
    .sort(([, first], [, second]) => second - first)
    .map(([name, count]) => `• ${name}: ${count}`);
  return [
    heading,
    buildParagraph(countLines.join("\n")),
    buildParagraph(`${listTitle} (${context.text.atMost} ${MAX_LISTED_COUNT}):`),
    table,
  ];
}

function buildModelSection(context: ExportContext): PdfBlock[] {
  const columns: Columns<ModelVersion> = {
    version: (version) => version.title,
    resolutionDate: (version) => version.resolutionDate,
    acknowledgements: ({ id }) => listRecords(context, "modelAcknowledgements", { modelVersionId: id }).length,
  };
  return [
    { type: "heading", text: context.text.model },
    buildTable(context, listPeriodVersions(context), columns, { version: 3, resolutionDate: 1, acknowledgements: 1 }),
  ];
}

function buildRiskMapSection(context: ExportContext): PdfBlock[] {
  const { text, labels, language } = context;
  const table = buildTable(
    context,
    getRiskMap(context),
    {
      article: ({ family }) => family.article,
      offenseFamily: ({ family }) => family.name[language],
      status: ({ status }) => text.offenseStatus[status],
      assessment: ({ processCounts, exclusion }) =>
        processCounts
          .map(({ riskLevel, processCount }) => `${labels.riskLevel[riskLevel]}: ${processCount}`)
          .join("; ") || exclusion?.reason,
    },
    { article: 3, offenseFamily: 7, status: 2.5, assessment: 6 },
  );
  return [{ type: "heading", text: text.riskMap }, table];
}

function buildListSections(
  context: ExportContext,
  { activities, approvals, nonConformities, supervisory }: Findings,
): PdfBlock[] {
  const { text } = context;
  return [
    ...buildListSection(
      context,
      text.activities,
      [...activities.countByStatusName],
      text.latestExceptions,
      buildTable(context, activities.latestItems, ACTIVITY_COLUMNS, {
        dueDate: 2,
        activity: 6,
        site: 3,
        assignee: 3,
        status: 3,
      }),
    ),
    ...buildListSection(
      context,
      text.approvals,
      [...approvals.countByStatusName],
      text.latest,
      buildTable(context, approvals.latestItems, APPROVAL_COLUMNS, {
        requestedAt: 3,
        process: 5,
        step: 3,
        requester: 2.5,
        decidedBy: 2.5,
        status: 2,
      }),
    ),
    ...buildListSection(
      context,
      text.nonConformities,
      [...nonConformities.countByStatusName],
      text.latest,
      buildTable(context, nonConformities.latestItems, NON_CONFORMITY_COLUMNS, {
        reference: 2.5,
        description: 9,
        severity: 2,
        isModelViolation: 2,
        status: 1.5,
      }),
    ),
    ...buildListSection(
      context,
      text.supervisory,
      listKindCounts(supervisory, context.language),
      text.latest,
      buildTable(context, supervisory.latestEvents, SUPERVISORY_COLUMNS, { time: 3, kind: 5, description: 10 }),
    ),
  ];
}

function buildIntegritySection(
  { text }: ExportContext,
  { start, head }: EvidenceManifest,
  findings: Findings,
): PdfBlock[] {
  const eventCount = head.sequence - start.sequence;
  const sequenceRange = eventCount > 0 ? ` (${text.columns.sequence} ${start.sequence + 1}–${head.sequence})` : "";
  const facts = [
    `${text.eventCount}: ${eventCount}${sequenceRange}`,
    `${text.fileCount}: ${findings.fileCount}`,
    `${text.missingFileCount}: ${findings.missingFileCount}`,
    `${text.headHash}: ${head.hash}`,
  ];
  return [
    { type: "heading", text: text.integrity },
    ...[facts.map((fact) => `• ${fact}`).join("\n"), text.contents, text.verification].map(buildParagraph),
  ];
}

export function buildEvidenceReport(context: ExportContext, manifest: EvidenceManifest, findings: Findings): PdfReport {
  const { text, organization, member } = context;
  const subject = `${organization.name} · ${manifest.from} – ${manifest.to}`;
  return {
    title: text.title,
    language: context.language,
    footerText: subject,
    blocks: [
      { type: "heading", text: subject },
      buildParagraph(
        `${text.exportedBy} ${member.displayName}, ${context.formatTime(manifest.exportedAt)}. ${text.timeZone}: ${organization.timeZone}.`,
      ),
      buildParagraph(text.notice),
      ...buildIntegritySection(context, manifest, findings),
      ...buildModelSection(context),
      ...buildRiskMapSection(context),
      ...buildListSections(context, findings),
    ],
  };
}

import type { Attachment, Page } from "@ottempera/domain";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";

import type { ReadContext } from "../../core/context";
import { buildPage, decodeCursor } from "../../core/paging";
import { getRecord } from "../../core/recordQueries";
import { getRecordColumns } from "../../core/recordTables";
import { attachments, surveys } from "../../models";

const sortKeySchema = z.tuple([z.string(), z.string()]);

/** An asset's photos are those of its surveys, including the superseded ones that devices do not cache. */
export function listAssetPhotos(
  context: ReadContext,
  assetId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Page<Attachment> {
  const asset = getRecord(context, "assets", assetId);
  const isAfterCursor = cursor
    ? sql`(${attachments.createdAt}, ${attachments.id}) < ${decodeCursor(cursor, sortKeySchema)}`
    : undefined;
  const rows = context.database
    .select(getRecordColumns(attachments))
    .from(surveys)
    .innerJoin(attachments, and(eq(attachments.ownerId, surveys.id), eq(attachments.ownerType, "survey")))
    .where(and(eq(surveys.assetId, asset.id), isNull(attachments.archivedAt), isAfterCursor))
    .orderBy(desc(attachments.createdAt), desc(attachments.id))
    .limit(limit + 1)
    .all();
  return buildPage(rows, limit, (attachment) => [attachment.createdAt, attachment.id]);
}

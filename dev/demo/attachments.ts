import { randomUUID } from "node:crypto";

import type { AttachmentOwnerReference, Member } from "@ottempera/domain";

import type { Demo } from "./demo";
import { storeContent } from "../../apps/server/src/services/attachments/content";
import { createAttachment } from "../../apps/server/src/services/attachments/records";
import { SAMPLE_JPEG_BYTES, SAMPLE_PDF_BYTES } from "../fakes/device/sampleFiles";

/** Attaches a sample PDF or photo, according to the extension of `fileName`. */
export async function attachSampleFile(
  demo: Demo,
  member: Member,
  owner: AttachmentOwnerReference,
  fileName: string,
): Promise<void> {
  const bytes = fileName.endsWith(".pdf") ? SAMPLE_PDF_BYTES : SAMPLE_JPEG_BYTES;
  const content = await storeContent(demo.dependencies.fileStorage, randomUUID(), [bytes]);
  await demo.runAs(member, (context) => createAttachment(context, { id: randomUUID(), ...owner, fileName }, content));
}

import type { MultipartFile } from "@fastify/multipart";
import { ApiError } from "@ottempera/domain";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

interface UploadOptions<Fields, Content> {
  /** Validates the text parts. `fileName` defaults to the name of the file part. */
  fieldsSchema: z.ZodType<Fields>;
  /** The stream ends one byte after this, so `readContent` can detect an oversized file. */
  maxFileBytes: number;
  readContent: (stream: AsyncIterable<Uint8Array>) => Promise<Content>;
}

/** Reports a failure to read the request, such as a truncated or aborted body, as the client's error. */
async function* guardRequestStream<Item>(source: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    for await (const item of source) {
      yield item;
    }
  } catch (error) {
    throw new ApiError("invalid_request", `multipart body is malformed: ${(error as Error).message}`);
  }
}

/** Reads a multipart request that has one file. The parts can come in any order. */
export async function readUpload<Fields, Content>(
  request: FastifyRequest,
  { fieldsSchema, maxFileBytes, readContent }: UploadOptions<Fields, Content>,
): Promise<{ fields: Fields; content: Content }> {
  if (!request.isMultipart()) {
    throw new ApiError("media_type_unsupported", "Content-Type must be multipart/form-data");
  }
  const textParts = new Map<string, unknown>();
  let file: { fileName: MultipartFile["filename"]; content: Content } | undefined;
  for await (const part of guardRequestStream(
    request.parts({ limits: { files: 1, fields: 10, fileSize: maxFileBytes + 1 } }),
  )) {
    if (part.type === "file") {
      file = { fileName: part.filename, content: await readContent(guardRequestStream<Uint8Array>(part.file)) };
    } else {
      textParts.set(part.fieldname, part.value);
    }
  }
  if (!file) {
    throw new ApiError("invalid_request", "multipart body has no file part");
  }
  const result = fieldsSchema.safeParse({ fileName: file.fileName, ...Object.fromEntries(textParts) });
  if (!result.success) {
    throw new ApiError("invalid_request", z.prettifyError(result.error));
  }
  return { fields: result.data, content: file.content };
}

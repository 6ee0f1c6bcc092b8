import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { SAMPLE_JPEG_BYTES, SAMPLE_PDF_BYTES } from "../../../../../dev/fakes/device/sampleFiles";
import { buildFormData, getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity } from "../../../../../tests/support/records";

let company;
let activity;

beforeEach(async () => {
  company = await createCompany();
  activity = await createActivity(company);
});

function uploadEvidence(options, member = company.operator) {
  return member.uploadAttachment("activity", activity.id, options);
}

function postParts(partNames) {
  const valueByName = {
    id: randomUUID(),
    ownerType: "activity",
    ownerId: activity.id,
    file: new Blob([SAMPLE_PDF_BYTES]),
  };
  const formData = new FormData();
  partNames.forEach((partName) => formData.append(partName, valueByName[partName]));
  return company.operator.post("/attachments", formData);
}

function countStoredFiles() {
  return company.server.fileStorage.contentByKey.size;
}

async function completeActivity() {
  getSuccessBody(await company.operator.post(`/activities/${activity.id}/complete`, { version: 1 }));
}

describe("upload", () => {
  it("stores the size, SHA-256, uploader and time", async () => {
    expect((await uploadEvidence({ bytes: "%PDF-1.4" })).body).toMatchObject({
      sizeBytes: 8,
      sha256: "e16fa5d9b51928755db85b917f0297babaf22c7a47e97d9212adab56e61ba04e",
      uploadedBy: company.operator.id,
      createdAt: "2027-01-15T09:00:00.000Z",
    });
  });

  it("does not raise the version of the owner", async () => {
    getSuccessBody(await uploadEvidence());

    expect((await company.operator.get(`/activities/${activity.id}`)).body.version).toBe(1);
  });

  it.each([
    ["image/jpeg", SAMPLE_JPEG_BYTES],
    ["image/png", Buffer.from("\x89PNG\r\n\x1a\n\0\0\0\rIHDR", "latin1")],
    ["image/webp", "RIFF\0\0\0\0WEBPVP8 "],
    ["image/heif", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
    ["image/gif", "GIF89a\x01\0\x01\0"],
    ["application/pdf", SAMPLE_PDF_BYTES],
  ])("recognizes %s by its content", async (expectedMime, bytes) => {
    expect((await uploadEvidence({ bytes, fileName: "scan.txt" })).body.mime).toBe(expectedMime);
  });

  it.each([
    ["SVG", '<svg xmlns="http://www.w3.org/2000/svg"></svg>'],
    ["HTML", "<!doctype html><title>Report</title>"],
    ["ZIP", "PK\x03\x04\0\0"],
    ["no content", ""],
  ])("refuses %s under an image's name, and keeps no file", async (_name, bytes) => {
    const response = await uploadEvidence({ bytes, fileName: "photo.jpg" });

    expect(response).toMatchObject({ status: 415, body: { code: "attachment_type_unsupported" } });
    expect(countStoredFiles()).toBe(0);
  });

  it.each(["file id ownerType ownerId", "id file ownerId ownerType"])(
    "accepts the part order %s",
    async (partNames) => {
      expect((await postParts(partNames.split(" "))).status).toBe(200);
    },
  );

  it.each(["id ownerType ownerId", "id ownerType file", "id ownerType ownerId file file"])(
    "refuses the parts %s, and keeps no file",
    async (partNames) => {
      expect(await postParts(partNames.split(" "))).toMatchObject({ status: 400, body: { code: "invalid_request" } });
      expect(countStoredFiles()).toBe(0);
    },
  );

  it("refuses a body that ends inside the file part", async () => {
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4';

    const response = await company.operator.post("/attachments", body, {
      "content-type": "multipart/form-data; boundary=b",
    });

    expect(response.status).toBe(400);
    expect(countStoredFiles()).toBe(0);
  });

  it("answers a retry with the first attachment, even after completion, and keeps one file", async () => {
    const options = { id: randomUUID(), headers: { "idempotency-key": "outbox-item-1" } };
    const attachment = getSuccessBody(await uploadEvidence(options));
    await completeActivity();

    expect((await uploadEvidence(options)).body).toEqual(attachment);
    expect([...company.server.fileStorage.contentByKey.keys()]).toEqual([attachment.storageKey]);
  });
});

describe("immutability", () => {
  it("keeps the content when another file is sent under the same id", async () => {
    const { id } = getSuccessBody(await uploadEvidence({ bytes: "%PDF first" }));

    expect((await uploadEvidence({ id, bytes: "%PDF second" })).body.code).toBe("duplicate_id");
    expect((await company.operator.get(`/attachments/${id}/content`)).body).toBe("%PDF first");
  });

  it("adds nothing to a done activity", async () => {
    await completeActivity();

    expect(await uploadEvidence({}, company.admin)).toMatchObject({
      status: 422,
      body: { code: "attachment_immutable" },
    });
  });

  it("removes nothing from a done activity", async () => {
    const { id } = getSuccessBody(await uploadEvidence());
    await completeActivity();

    expect((await company.admin.delete(`/attachments/${id}?version=1`)).body.code).toBe("attachment_immutable");
  });

  it("omits an archived attachment from the list, and keeps its file", async () => {
    const { id } = getSuccessBody(await uploadEvidence());

    await company.operator.delete(`/attachments/${id}?version=1`);

    expect((await company.operator.get(`/attachments?ownerType=activity&ownerId=${activity.id}`)).body.items).toEqual(
      [],
    );
    expect(countStoredFiles()).toBe(1);
  });

  it("forbids an operator to remove an officer's attachment", async () => {
    const { id } = getSuccessBody(await uploadEvidence({}, company.officer));

    expect((await company.operator.delete(`/attachments/${id}?version=1`)).status).toBe(403);
  });
});

describe("visibility", () => {
  it("hides the evidence of another operator's activity", async () => {
    const { id } = getSuccessBody(await uploadEvidence());
    const otherOperator = await company.addMember("operator");

    expect((await otherOperator.get(`/attachments/${id}/content`)).status).toBe(404);
    expect((await otherOperator.get(`/attachments?ownerType=activity&ownerId=${activity.id}`)).status).toBe(404);
  });

  it("refuses an upload to another operator's activity, and keeps no file", async () => {
    expect((await uploadEvidence({}, await company.addMember("operator"))).status).toBe(404);
    expect(countStoredFiles()).toBe(0);
  });
});

describe("download", () => {
  it("sends the content as an uncached file that a browser does not sniff", async () => {
    const { id } = getSuccessBody(await uploadEvidence({ bytes: "%PDF-1.4" }));

    expect(await company.auditor.get(`/attachments/${id}/content`)).toMatchObject({
      body: "%PDF-1.4",
      headers: {
        "content-type": "application/pdf",
        "content-length": "8",
        "content-disposition": 'attachment; filename="report.pdf"',
        "x-content-type-options": "nosniff",
        "cache-control": "no-store",
      },
    });
  });

  it.each([
    ["conformità.pdf", `attachment; filename="conformit_.pdf"; filename*=UTF-8''conformit%C3%A0.pdf`],
    ['a"\r\nb.pdf', `attachment; filename="a___b.pdf"; filename*=UTF-8''a%22%0D%0Ab.pdf`],
    ["Verbale 3/2027.pdf", 'attachment; filename="Verbale 3_2027.pdf"'],
    ["..\\..\\report.pdf", 'attachment; filename=".._.._report.pdf"'],
  ])("sends the file name %j safely", async (fileName, expectedHeader) => {
    const fields = { id: randomUUID(), ownerType: "activity", ownerId: activity.id, fileName };
    await company.operator.post("/attachments", buildFormData(fields, SAMPLE_PDF_BYTES, "upload"));

    const { headers } = await company.operator.get(`/attachments/${fields.id}/content`);

    expect(headers["content-disposition"]).toBe(expectedHeader);
  });
});

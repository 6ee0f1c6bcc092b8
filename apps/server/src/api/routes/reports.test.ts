import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { runImport } from "../../../../../tests/support/imports";
import { createAsset, createSite, createUnit } from "../../../../../tests/support/records";

let company;
let site;

beforeEach(async () => {
  company = await createCompany();
  site = await createSite(company);
  await createAsset(company, { siteId: site.id });
});

function getRegister(member, query = "from=2027-01-01&to=2027-01-31") {
  return member.get(`/sites/${site.id}/inspection-register?${query}`);
}

it("sends an operator the labels of their site as a complete PDF", async () => {
  const response = await company.operator.get(`/sites/${site.id}/labels`);

  expect(response.headers["content-type"]).toBe("application/pdf");
  expect(response.body).toMatch(/^%PDF-.*%%EOF\n$/s);
});

it("hides the labels of a site outside an operator's units", async () => {
  const operator = await company.addMember("operator", { unitId: (await createUnit(company)).id });

  expect((await operator.get(`/sites/${site.id}/labels`)).status).toBe(404);
});

it("refuses labels for a category that the site lacks", async () => {
  const response = await company.officer.get(`/sites/${site.id}/labels?category=Ladder`);

  expect(response).toMatchObject({ status: 422, body: { code: "report_no_assets" } });
});

it("refuses more than 10,000 labels", async () => {
  const codes = Array.from({ length: 10_000 }, (_, index) => `L${index}`);
  await runImport(company.admin, "assets", ["Code", ...codes], {
    fixedValues: { siteId: site.id, category: "Ladder" },
    skipInvalidRows: true,
  });

  expect((await company.officer.get(`/sites/${site.id}/labels`)).body.code).toBe("report_too_many_labels");
});

it("audits the export of a register", async () => {
  await getRegister(company.auditor);

  expect(company.listAuditEvents().at(-1)).toMatchObject({
    action: "export",
    entityLabel: "register-North plant-2027-01-01-2027-01-31.pdf",
  });
});

it("refuses the register to an operator", async () => {
  expect((await getRegister(company.operator)).status).toBe(403);
});

it("hides the register of another organization's site", async () => {
  const otherCompany = await createCompany({ server: company.server, emailDomain: "example.org" });

  expect((await getRegister(otherCompany.admin)).status).toBe(404);
});

it("refuses a period that ends before it starts", async () => {
  expect((await getRegister(company.officer, "from=2027-02-01&to=2027-01-31")).status).toBe(400);
});

import { getObligation, getSubjectField, OBLIGATIONS } from "@ottempera/domain";
import { beforeAll, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { adoptObligation, listOpenActivities, performActivity } from "../../../../../tests/support/obligations";
import { createSite, switchModule } from "../../../../../tests/support/records";

/** With the first variant, first due on 2027-01-20, done on 2027-01-15, and a new document that expires on 2032-03-10. */
const EXPECTED_NEXT_DUE_DATES = {
  supervisory_meeting: "2027-04-20",
  supervisory_information_flow: "2027-04-20",
  supervisory_board_report: "2027-07-20",
  supervisory_audit_plan: "2028-01-20",
  model_review: "2028-01-20",
  offense_risk_map_review: "2028-01-20",
  delegated_powers_review: "2028-01-20",
  model_training: "2028-01-20",
  whistleblowing_channel_review: "2028-01-20",
  safety_periodic_meeting: "2028-01-15",
  physician_workplace_visit: "2028-01-15",
  periodic_medical_examination: "2028-01-15",
  worker_training_refresher: "2032-01-15",
  supervisor_training_refresher: "2029-01-15",
  rls_training_refresher: "2028-01-15",
  first_aid_refresher: "2030-01-15",
  physical_agents_assessment: "2031-01-15",
  work_equipment_check: "2028-01-15",
  remote_work_risk_notice: "2028-01-15",
  fire_compliance_renewal: "2032-03-10",
  extinguisher_visual_check: "2027-02-20",
  extinguisher_periodic_inspection: "2027-07-15",
  extinguisher_overhaul: "2030-01-15",
  extinguisher_pressure_test: "2037-01-15",
  hydrant_inspection: "2027-07-15",
  fire_detection_inspection: "2027-07-15",
  fire_door_inspection: "2027-07-15",
  evacuation_drill: "2028-01-15",
  fire_warden_refresher: "2032-01-15",
  mud_declaration: "2028-04-30",
  rentri_annual_fee: "2028-04-30",
  rentri_data_transmission: "2027-02-28",
  temporary_waste_storage_removal: "2027-04-15",
  waste_register_reconciliation: "2027-02-20",
  fgas_leak_check: "2028-01-15",
  wastewater_permit_renewal: "2031-03-10",
  aua_renewal: "2031-09-10",
  air_emission_permit_renewal: "2031-03-10",
  aia_monitoring_report: "2028-01-20",
  processing_register_review: "2028-01-20",
  dpia_review: "2028-01-20",
  security_measures_test: "2028-01-20",
  processor_review: "2028-01-20",
  privacy_training: "2028-01-20",
  retention_erasure_review: "2028-01-20",
  breach_and_request_log_review: "2027-07-20",
  system_administrator_review: "2028-01-15",
  site_earthing_inspection: "2029-01-15",
  site_lifting_equipment_inspection: "2028-01-15",
  aerial_platform_inspection: "2028-01-15",
  rope_and_chain_check: "2027-04-15",
  scaffold_check: "2027-02-15",
  contractor_durc_check: "2032-03-10",
  contractor_credit_license_check: "2027-04-20",
  site_coordination_inspection: "2027-02-20",
  equipment_operator_refresher: "2032-01-15",
  lift_periodic_inspection: "2029-01-15",
  lift_safety_device_check: "2027-07-15",
  earthing_inspection: "2032-01-15",
  atex_installation_inspection: "2029-01-15",
  heating_efficiency_check: "2029-01-15",
  cooling_efficiency_check: "2029-01-15",
  heating_maintenance: "2028-01-15",
  energy_certificate_renewal: "2032-03-10",
  asbestos_condition_check: "2028-01-15",
  building_water_risk_review: "2033-01-15",
  water_safety_plan_review: "2030-01-15",
  drinking_water_results_upload: "2027-02-20",
  water_customer_information: "2028-01-20",
  nis_registration: "2028-02-28",
  nis_information_update: "2028-05-31",
  nis_service_categorization: "2028-06-30",
  energy_audit: "2031-01-20",
  energy_manager_appointment: "2028-04-30",
  substation_maintenance: "2028-01-15",
  interface_protection_test: "2032-01-15",
};

async function createFirstOccurrence(company, obligationKey, fields) {
  const obligation = getObligation(obligationKey);
  await switchModule(company, obligation.moduleKey, true);
  const subjectField = getSubjectField(obligation);
  const subject = {
    siteId: subjectField === "siteId" ? (await createSite(company, { name: obligationKey })).id : undefined,
    subjectName: subjectField === "subjectName" ? "Test subject" : undefined,
  };
  const variantIndex = obligation.intervalVariants.length > 0 ? 0 : undefined;
  return (await adoptObligation(company, obligationKey, { subjects: [subject], variantIndex, ...fields }))
    .activities[0];
}

describe("every catalog obligation", () => {
  let company;

  beforeAll(async () => {
    company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  });

  it.each(OBLIGATIONS)("schedules the next occurrence of $key", async ({ key, recurrenceAnchor }) => {
    const activity = await createFirstOccurrence(company, key, { date: "2027-01-20" });
    const expiryDate = recurrenceAnchor === "document_expiry" ? "2032-03-10" : undefined;

    const nextOccurrence = await performActivity(company, activity, { expiryDate });

    expect(nextOccurrence.dueDate).toBe(EXPECTED_NEXT_DUE_DATES[key]);
  });
});

describe("the occurrence after a completion on 2027-01-15", () => {
  it.each([
    ["counts from the due date", "supervisory_meeting", "2027-01-31", undefined, "2027-04-30"],
    ["counts from the completion date", "extinguisher_periodic_inspection", "2027-03-31", undefined, "2027-07-15"],
    ["is due at the document's expiry", "fire_compliance_renewal", "2027-01-31", "2032-02-09", "2032-02-09"],
    ["is due a filing lead time before the expiry", "aua_renewal", "2027-01-31", "2042-08-31", "2042-02-28"],
    ["keeps a fixed date", "mud_declaration", "2027-04-30", undefined, "2028-04-30"],
    ["returns to the fixed date after a postponed year", "mud_declaration", "2027-06-28", undefined, "2028-04-30"],
    ["keeps 28 February in a leap year", "nis_registration", "2027-02-28", undefined, "2028-02-28"],
    ["stays on month end after February", "rentri_data_transmission", "2027-02-28", undefined, "2027-03-31"],
    ["counts from a statutory first deadline", "energy_audit", "2027-12-05", undefined, "2031-12-05"],
  ])("%s", async (_name, obligationKey, date, expiryDate, expectedDueDate) => {
    const company = await createCompany({ now: "2027-01-15T09:00:00Z" });
    const activity = await createFirstOccurrence(company, obligationKey, { date });

    expect((await performActivity(company, activity, { expiryDate })).dueDate).toBe(expectedDueDate);
  });
});

it("advances a series by its interval when the renewal of a declared document is cancelled", async () => {
  const company = await createCompany();
  const activity = await createFirstOccurrence(company, "contractor_durc_check", {
    dateType: "document_expiry",
    date: "2027-03-10",
  });

  await company.officer.post(`/activities/${activity.id}/cancel`, { version: 1, reason: "Works suspended" });

  expect(await listOpenActivities(company, activity.processId)).toMatchObject([{ dueDate: "2027-06-10" }]);
});

// The obligations that the demo company adopts. The workers are invented.
import type { AdoptionDateType } from "@ottempera/domain";

export interface DemoAdoption {
  obligationKey: string;
  /** Defaults to `first_due`. */
  dateType?: AdoptionDateType;
  /** The adoption's date, in days after the real current date. */
  dayOffset: number;
  variantIndex?: number;
  subjectNames?: string[];
  /** Matches site names. By default every site is covered, or every site with assets of the obligation's category. */
  sitePattern?: RegExp;
}

const PLANTS = /^Stabilimento/;
const FORLI_PLANT = /^Stabilimento di Forlì$/;
const CESENA_PLANT = /^Stabilimento di Cesena$/;

function buildCertificateAdoption(
  obligationKey: string,
  daysSinceCompletion: number,
  ...subjectNames: string[]
): DemoAdoption {
  return { obligationKey, dateType: "last_completion", dayOffset: -daysSinceCompletion, subjectNames };
}

function buildPermitAdoption(obligationKey: string, daysUntilExpiry: number, sitePattern: RegExp): DemoAdoption {
  return { obligationKey, dateType: "document_expiry", dayOffset: daysUntilExpiry, sitePattern };
}

export const INITIAL_ADOPTIONS: DemoAdoption[] = [
  { obligationKey: "supervisory_meeting", dayOffset: -345 },
  {
    obligationKey: "supervisory_information_flow",
    dayOffset: -352,
    subjectNames: ["Produzione", "Amministrazione e acquisti"],
  },
  { obligationKey: "supervisory_board_report", dayOffset: -290 },
  { obligationKey: "model_review", dayOffset: -310 },
  { obligationKey: "model_training", dayOffset: -75 },
  { obligationKey: "safety_periodic_meeting", dayOffset: -60, subjectNames: ["Produzione Forlì", "Produzione Cesena"] },
  { obligationKey: "physician_workplace_visit", dayOffset: -130 },
  { obligationKey: "work_equipment_check", dayOffset: -95 },
  buildCertificateAdoption("periodic_medical_examination", 705, "Luca Neri"),
  buildCertificateAdoption("periodic_medical_examination", 470, "Sara Monti", "Andrea Mazzotti"),
  buildCertificateAdoption("worker_training_refresher", 1100, "Luca Neri", "Sara Monti", "Andrea Mazzotti"),
  { obligationKey: "extinguisher_visual_check", dayOffset: -359, sitePattern: PLANTS },
  { obligationKey: "extinguisher_periodic_inspection", dayOffset: -330 },
  { obligationKey: "hydrant_inspection", dayOffset: -300 },
  { obligationKey: "fire_detection_inspection", dayOffset: -260 },
  { obligationKey: "evacuation_drill", dayOffset: -110 },
  buildCertificateAdoption("fire_warden_refresher", 1970, "Luca Neri", "Sara Monti"),
  buildCertificateAdoption("fire_warden_refresher", 1775, "Andrea Mazzotti"),
  { ...buildPermitAdoption("fire_compliance_renewal", 70, FORLI_PLANT), variantIndex: 0 },
  { ...buildPermitAdoption("fire_compliance_renewal", -200, CESENA_PLANT), variantIndex: 0 },
  { obligationKey: "mud_declaration", dayOffset: -372, sitePattern: PLANTS },
  { obligationKey: "rentri_data_transmission", dayOffset: -365, sitePattern: PLANTS },
  { obligationKey: "fgas_leak_check", dayOffset: -150, variantIndex: 0 },
  buildPermitAdoption("aua_renewal", 240, FORLI_PLANT),
  buildPermitAdoption("aua_renewal", 2900, CESENA_PLANT),
  { obligationKey: "lift_periodic_inspection", dayOffset: 120 },
  { obligationKey: "lift_safety_device_check", dayOffset: -280, variantIndex: 0 },
  { obligationKey: "earthing_inspection", dayOffset: -45, variantIndex: 1 },
  { obligationKey: "heating_maintenance", dayOffset: -85 },
];

/** One certificate has lapsed and one is missing. The daily routine reaches neither due date. */
export const RECENT_ADOPTIONS: DemoAdoption[] = [
  buildCertificateAdoption("fire_warden_refresher", 1860, "Samir Amrani"),
  { obligationKey: "fire_warden_refresher", dayOffset: 25, subjectNames: ["Irene Valli"] },
];

export const EXCLUSION_REASON_BY_OBLIGATION_KEY = {
  remote_work_risk_notice: "Nessun accordo di lavoro agile in essere.",
  aia_monitoring_report: "Gli stabilimenti sono sotto le soglie AIA e operano in AUA.",
  wastewater_permit_renewal: "Gli scarichi sono compresi nell'AUA.",
  air_emission_permit_renewal: "Le emissioni in atmosfera sono comprese nell'AUA.",
  asbestos_condition_check: "Edifici costruiti dopo il 2000, senza materiali contenenti amianto.",
};

import { screen, waitFor, within } from "@testing-library/react-native";

import { openAppAs, openDrawerEntry, pressControl } from "../support/app";
import { createPendingRequest } from "../support/approvals";
import { createCompany } from "../support/company";
import { createCorrectedNonConformity, createModelVersion } from "../support/controls";
import { createRound, postSurvey } from "../support/field";
import { buildChecklistItem, createActivity } from "../support/records";

const EDIT_CONTROL_NAME =
  /^(Add|Adopt|Approve|Archive|Camera|Cancel|Close \w+|Complete|Create|Delete|Edit|Gallery|New|Outcome of|PDF|Reassign|Record(?! type)|Reject|Remove|Report|Save|Scan assets|Submit|Withdraw)\b/;

let company;

beforeAll(async () => {
  company = await createCompany();
  const { round, assets } = await createRound(company, 1);
  await postSurvey(company.operator, assets[0], { condition: "good" });
  const activity = await createActivity(company, {
    processId: round.processId,
    title: "Fire drill",
    dueDate: "2027-01-20",
    checklistItems: [buildChecklistItem()],
  });
  await company.operator.uploadAttachment("activity", activity.id);
  await createPendingRequest(company, { title: "Compressor" });
  await createCorrectedNonConformity(company);
  await createModelVersion(company);
});

/** Returns the name of each control that writes, in the top sheet or else the screen. */
function listEditControls() {
  const area = within(screen.getByTestId(/^(screen-|modal-layer)/));
  return [...area.queryAllByRole("button", { name: EDIT_CONTROL_NAME }), ...area.queryAllByRole(/checkbox|switch/)].map(
    (control) => control.props.accessibilityLabel ?? within(control).getByText(EDIT_CONTROL_NAME).props.children,
  );
}

/** Follows `path` from the drawer, and returns the edit controls of that screen and of its header menu. */
async function findEditControls(member, path) {
  const [drawerEntry, ...controlNames] = path.split(" > ");
  await openAppAs(company, member);
  await openDrawerEntry(drawerEntry);
  for (const controlName of controlNames) {
    await pressControl(controlName);
  }
  await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));
  const screenControls = listEditControls();
  if (!screen.queryByLabelText("More actions")) {
    return screenControls;
  }
  await pressControl("More actions");
  return [...screenControls, ...listEditControls()];
}

it.each([
  "Dashboard",
  "Processes",
  "Processes > Waste register",
  "Processes > Compressor",
  "Activities",
  "Activities > Fire drill",
  "Activities > Extinguisher round",
  "Activities > Extinguisher round > 1 asset left > EXT-001",
  "Approvals",
  "Approvals > Compressor",
  "Sites",
  "Sites > North plant",
  "Assets",
  "Assets > EXT-001 > Test operator",
  "Non-conformities",
  "Non-conformities > Exit blocked",
  "Audit log",
  "231 controls",
  "231 controls > 231 model",
  "231 controls > Whistleblowing",
  "231 controls > Risk map",
])("shows an auditor no edit control in %s", async (path) => {
  expect(await findEditControls(company.auditor, path)).toEqual([]);
});

it("shows an administrator the edit controls of an activity", async () => {
  expect(await findEditControls(company.admin, "Activities > Fire drill")).toEqual([
    "Outcome of Entries are complete",
    "Remove report.pdf",
    "Camera",
    "Gallery",
    "PDF",
    "Complete",
    "Entries are complete",
    "Edit",
    "Report a non-conformity",
    "Cancel activity",
  ]);
});

import { VALUE_LABELS, type Member } from "@ottempera/domain";

import { generateRecordId } from "../../../core/recordId";
import { getRecord } from "../../../core/recordQueries";
import { createMember, inviteMember } from "../../members/creation";
import { updateMember } from "../../members/editing";
import { formatBoolean } from "../cells/keywords";
import { getChangedText } from "../cells/text";
import { CellError, requireValue, type RowValues } from "../cells/values";
import type { Importer, RowContext } from "../importer";
import { buildEmailKey, indexMembers } from "../references/members";
import { formatUnit, getOrCreateUnitId, indexUnits } from "../references/units";

/** A person whom the file lists as inactive gets no invitation. */
function addMember(context: RowContext, email: string, values: RowValues): Member {
  const request = {
    id: generateRecordId(),
    email,
    displayName: values.displayName,
    role: requireValue(values, "role"),
    unitId: values.unitId && getOrCreateUnitId(context, values.unitId),
  };
  context.effects.indexEntries.push({ id: request.id, keys: [buildEmailKey(email)] });
  if (values.active === false) {
    const { id, version } = createMember(context, request);
    return updateMember(context, id, { version, active: false });
  }
  return inviteMember(context, request);
}

export const memberImporter: Importer<Member> = {
  keyField: "email",

  async fillIndex(context, index) {
    await indexUnits(context, index);
    await indexMembers(context, index);
  },

  saveRow(context, values) {
    const email = requireValue(values, "email");
    const [memberId] = context.index.listIds(buildEmailKey(email));
    if (memberId === undefined) {
      return { record: addMember(context, email, values) };
    }
    const member = getRecord(context, "members", memberId);
    if (member.id === context.member.id && values.active === false) {
      throw new CellError("active", "forbidden", `memberId=${member.id} cannot be deactivated by their own import`);
    }
    const record = updateMember(context, member.id, {
      version: member.version,
      displayName: getChangedText(member.displayName, values.displayName),
      role: values.role,
      unitId: values.unitId && getOrCreateUnitId(context, values.unitId, member.unitId),
      active: values.active,
    });
    return { matchedRecord: member, record };
  },

  formatRecord: (context, { displayName, email, role, unitId, active }, language) => ({
    displayName,
    email,
    role: VALUE_LABELS[language].role[role],
    unitId: formatUnit(context, unitId),
    active: formatBoolean(active, language),
  }),
};

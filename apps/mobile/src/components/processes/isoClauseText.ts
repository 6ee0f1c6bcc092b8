import { STANDARDS, type IsoClause } from "@ottempera/domain";

/** One line for each standard, such as "ISO 45001:2018 § 7.2, 8.2". */
export function formatIsoClauses(isoClauses: IsoClause[]): string {
  return STANDARDS.flatMap(({ key, name }) => {
    const clauses = isoClauses.filter(({ standard }) => standard === key).map(({ clause }) => clause);
    return clauses.length > 0 ? `${name} § ${clauses.join(", ")}` : [];
  }).join("\n");
}

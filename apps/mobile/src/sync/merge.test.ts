import { expect, it } from "vitest";

import { mergeFields } from "./merge";

it.each([
  ["keeps both additions", ["a"], ["a", "b"], ["a", "c"], ["a", "b", "c"]],
  ["adds the same entry once", [], ["a"], ["a"], ["a"]],
  ["keeps both removals", ["a", "b", "c"], ["b", "c"], ["a", "b"], ["b"]],
  ["keeps the server's order when the draft has the original one", ["a", "b"], ["a", "b"], ["b", "a"], ["b", "a"]],
  ["keeps the draft's new order", ["a", "b"], ["b", "a"], ["a", "b", "c"], ["b", "a", "c"]],
  [
    "drops an edit of an entry that the server removed",
    [{ id: "a", checked: false }],
    [{ id: "a", checked: true }],
    [],
    [],
  ],
  [
    "combines different fields of one entry",
    [{ id: "a", text: "Seal", checked: false }],
    [{ id: "a", text: "Seal", checked: true }],
    [{ id: "a", text: "Seal intact", checked: false }],
    [{ id: "a", text: "Seal intact", checked: true }],
  ],
  [
    "prefers the draft when both changed the same field",
    [{ id: "a", outcome: null }],
    [{ id: "a", outcome: "failed" }],
    [{ id: "a", outcome: "passed" }],
    [{ id: "a", outcome: "failed" }],
  ],
])("%s", (_name, base, draft, server, expected) => {
  expect(mergeFields({ list: base }, { list: draft }, { list: server })).toEqual({ list: expected });
});

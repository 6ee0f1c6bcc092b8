import { expect, it } from "vitest";

import { listAncestorUnitIds, listSubtreeUnitIds } from "./units";

const tree = [
  { id: "root", parentId: null },
  { id: "production", parentId: "root" },
  { id: "sales", parentId: "root" },
  { id: "welding", parentId: "production" },
];
const cycle = [
  { id: "first", parentId: "second" },
  { id: "second", parentId: "first" },
];

it("lists ancestors nearest first", () => {
  expect(listAncestorUnitIds(tree, "welding")).toEqual(["welding", "production", "root"]);
});

it("lists a subtree depth first", () => {
  expect(listSubtreeUnitIds(tree, "root")).toEqual(["root", "production", "welding", "sales"]);
});

it("lists each ancestor in a cycle once", () => {
  expect(listAncestorUnitIds(cycle, "first")).toEqual(["first", "second"]);
});

it("lists each descendant in a cycle once", () => {
  expect(listSubtreeUnitIds(cycle, "first")).toEqual(["first", "second"]);
});

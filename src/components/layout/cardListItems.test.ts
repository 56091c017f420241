import { createElement } from "react";

import { flattenSections, mergeItems, settleItems } from "./cardListItems";

function createItems(rowKeys) {
  return flattenSections([{ key: "open", rows: [...rowKeys].map((key) => createElement("View", { key })) }]);
}

const describeItems = (items) => items.map((item) => `${item.element.key} ${item.phase}`);

test("a new row enters", () => {
  expect(describeItems(mergeItems(createItems("a"), createItems("ab")))).toEqual(["a present", "b entering"]);
});

test("removed rows keep their positions while they leave", () => {
  expect(describeItems(mergeItems(createItems("abcd"), createItems("bd")))).toEqual([
    "a leaving",
    "b present",
    "c leaving",
    "d present",
  ]);
});

test("settling drops the rows that left", () => {
  expect(describeItems(settleItems(mergeItems(createItems("ab"), createItems("bc"))))).toEqual([
    "b present",
    "c present",
  ]);
});

test("a row that returns while it leaves is remounted", () => {
  const leavingItems = mergeItems(createItems("ab"), createItems("a"));

  expect(mergeItems(leavingItems, createItems("ab"))[1]).toMatchObject({ phase: "entering", mountCount: 1 });
});

test("a change of many rows has no transition", () => {
  expect(describeItems(mergeItems(createItems("abcde"), createItems("ef")))).toEqual([
    "e present",
    "f present",
  ]);
});

import { defineChoice, definePhrases, defineRule, makeOptional } from "./defineRule";
import { tokenize } from "../tokens/tokenize";

const COLOR = definePhrases("color", ["red", "dark red"]);
const CHOICE = defineChoice([
  defineRule("color", [COLOR], () => "color"),
  defineRule("thing", ["the?", makeOptional(COLOR), "big? car|van"], () => "thing"),
  defineRule("same length", ["red car"], () => "same length"),
]);

test.each([
  ["red", "color"],
  ["red paint", "color"],
  ["dark red", "color"],
  ["van", "thing"],
  ["the van", "thing"],
  ["red big van", "thing"],
  ["the dark red car", "thing"],
  ["dark van", undefined],
])("the longest match of %j is %s", (text, expected) => {
  expect(CHOICE.match(tokenize(text).first)?.value).toBe(expected);
});

test("of equally long matches, the first rule wins", () => {
  expect(CHOICE.match(tokenize("red car").first).value).toBe("thing");
});

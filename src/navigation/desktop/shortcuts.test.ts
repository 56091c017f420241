import { COMMANDS } from "./commands";
import { formatShortcut, matchesShortcut } from "./shortcuts";

const UNDO = { key: "z", modifier: "primary" } as const;

function press(key, modifiers = {}) {
  return { key, metaKey: false, ctrlKey: false, altKey: false, shiftKey: false, ...modifiers };
}

function findLabels(keyPress, isApple = false) {
  return COMMANDS.filter(({ shortcut }) => shortcut && matchesShortcut(keyPress, shortcut, isApple)).map(
    (command) => command.label,
  );
}

test.each([
  [true, { metaKey: true }, true],
  [true, { ctrlKey: true }, false],
  [false, { ctrlKey: true }, true],
  [false, { metaKey: true }, false],
])("with isApple %s, Z with %j matches Undo: %s", (isApple, modifiers, expected) => {
  expect(matchesShortcut(press("z", modifiers), UNDO, isApple)).toBe(expected);
});

test("a shortcut is written as its platform writes it", () => {
  expect([formatShortcut(UNDO, true), formatShortcut(UNDO, false)]).toEqual(["⌘Z", "Ctrl+Z"]);
});

test.each([
  ["n", { ctrlKey: true }],
  ["t", { ctrlKey: true }],
  ["d", { ctrlKey: true }],
  ["c", { ctrlKey: true }],
  ["1", { ctrlKey: true }],
  ["z", { ctrlKey: true, shiftKey: true }],
  ["ArrowLeft", { altKey: true }],
])("the browser keeps %s with %j", (key, modifiers) => {
  expect(findLabels(press(key, modifiers))).toEqual([]);
});

test("a digit works on a layout that types it with Shift", () => {
  expect(findLabels(press("2", { shiftKey: true }))).toEqual(["Week"]);
});

test("a letter works with Caps Lock on", () => {
  expect(findLabels(press("D"))).toEqual(["Dictate"]);
});

test("no two commands share a shortcut", () => {
  const texts = COMMANDS.flatMap(({ shortcut }) => (shortcut ? [formatShortcut(shortcut, false)] : []));

  expect(new Set(texts).size).toBe(texts.length);
});

import { formatInviteLink, parseInvite } from "./invite";

const INVITE = {
  sharedId: "c1a4e0de-0b0a-4f0e-8f5b-3f1f6f0a9d27",
  inviteCode: "0123456789abcdef0123456789abcdef",
};
const LINK = formatInviteLink("https://sync.example.com", INVITE);

test.each([
  ["a link", LINK],
  ["a deep link", `offhand://join/${INVITE.sharedId}.${INVITE.inviteCode}`],
  ["a whole message", `Join “Groceries” on Offhand: ${LINK}. Be quick!`],
  ["a wrapped link", `${LINK.slice(0, 60)}\r\n ${LINK.slice(60)}`],
  ["a link with an invisible break", `${LINK.slice(0, 60)}\u200b${LINK.slice(60)}`],
  ["a link in upper case", LINK.toUpperCase()],
])("finds the invite in %s", (_name, text) => {
  expect(parseInvite(text)).toEqual(INVITE);
});

test.each(["", "hello", LINK.slice(0, -1)])("finds none in %j", (text) => {
  expect(parseInvite(text)).toBeNull();
});

test("the link keeps the invite out of what a browser sends", () => {
  const { pathname, search } = new URL(LINK);
  expect(pathname + search).toBe("/invite");
});

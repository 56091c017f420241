import { readSettings } from "../settings";

test.each([undefined, ""])("HOST=%j listens on loopback", (host) => {
  expect(readSettings({ HOST: host }).host).toBe("127.0.0.1");
});

test("an invalid variable is named", () => {
  expect(() => readSettings({ PORT: "eighty" })).toThrow("PORT");
});

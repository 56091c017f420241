import { ApiClient, connectStream, createTitleChange } from "../../test/sharing/apiClient";
import { describeContract } from "../../test/sharing/contract";

const OWNER_ROUTES = [
  ["DELETE", "/shares/:sharedId"],
  ["POST", "/shares/:sharedId/invite"],
  ["DELETE", "/shares/:sharedId/members/:ownerId"],
];
const MEMBER_ROUTES = [
  ...OWNER_ROUTES,
  ["GET", "/shares/:sharedId/members"],
  ["GET", "/shares/:sharedId/changes"],
  ["POST", "/shares/:sharedId/changes", { changes: [createTitleChange("Milk")] }],
  ["PUT", "/members/:ownerId", { notify: false }],
];
const INVITE_ROUTES = [
  ["/shares/:sharedId/preview", {}],
  ["/shares/:sharedId/members", { displayName: "Sam", notify: true }],
];

const toCases = (routes) => routes.map(([method, path, body]) => ({ method, path, body }));

describeContract("authorization", (context) => {
  const fillPath = (path) =>
    path.replace(":sharedId", context.owner.sharedId).replace(":ownerId", context.owner.memberId);
  const removeMember = () =>
    context.owner.send("DELETE", fillPath(`/shares/:sharedId/members/${context.member.memberId}`));

  describe.each(toCases(MEMBER_ROUTES))("$method $path", ({ method, path, body }) => {
    test("refuses a request without a token", async () => {
      const response = await new ApiClient(context.url, "").send(method, fillPath(path), body);
      expect(response).toMatchObject({ status: 401, body: { code: "unauthorized" } });
    });

    test("refuses a stranger who owns another share", async () => {
      await context.stranger.createShare();
      const response = await context.stranger.send(method, fillPath(path), body);
      expect(response).toMatchObject({ status: 403, body: { code: "not_a_member" } });
    });

    test("refuses a removed member", async () => {
      await removeMember();
      const response = await context.member.send(method, fillPath(path), body);
      expect(response).toMatchObject({ status: 403, body: { code: "not_a_member" } });
    });
  });

  describe.each(INVITE_ROUTES)("POST %s", (path, body) => {
    test("refuses a stranger with a wrong code", async () => {
      const response = await context.stranger.send("POST", fillPath(path), { ...body, inviteCode: "wrong" });
      expect(response).toMatchObject({ status: 403, body: { code: "invite_invalid" } });
    });

    test("refuses a removed member with the code that admitted them", async () => {
      await removeMember();
      const { inviteCode } = context.owner;
      const response = await context.member.send("POST", fillPath(path), { ...body, inviteCode });
      expect(response).toMatchObject({ status: 403, body: { code: "invite_invalid" } });
    });
  });

  test.each(toCases(OWNER_ROUTES))(
    "$method $path refuses a member who is not the owner",
    async ({ method, path }) => {
      const response = await context.member.send(method, fillPath(path));
      expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
    },
  );

  test("not even the owner can change another member's record", async () => {
    const response = await context.owner.send("PUT", `/members/${context.member.memberId}`, {
      notify: false,
    });
    expect(response).toMatchObject({ status: 403, body: { code: "forbidden" } });
  });

  test("the owner of another share cannot remove a member of this one", async () => {
    const { stranger, member } = context;
    await stranger.createShare();
    const response = await stranger.send("DELETE", `/shares/${stranger.sharedId}/members/${member.memberId}`);
    expect(response.status).toBe(404);
    expect((await member.pull()).membership.members).toHaveLength(2);
  });

  test.each(["stranger", "member"])("the stream refuses a %s who is not in the share", async (role) => {
    await removeMember();
    const stream = await connectStream(context.url, context.owner.sharedId);
    stream.socket.send(JSON.stringify({ token: context[role].token }));
    expect(await stream.closeCode).toBe(4403);
    expect(stream.messages).toEqual([]);
  });
});

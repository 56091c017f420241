import { MAX_MEMBERS } from "../../src/domain/sharing/limits";
import { ApiClient, createTitleChange } from "../../test/sharing/apiClient";
import { describeContract } from "../../test/sharing/contract";

describeContract("members and invites", (context) => {
  const getMembership = async (client) =>
    (await client.send("GET", `/shares/${client.sharedId}/members`)).body;
  const getPreview = ({ sharedId, inviteCode }) =>
    context.stranger.send("POST", `/shares/${sharedId}/preview`, { inviteCode });

  test("a member sees ids and names, but no token and no invite", async () => {
    const { owner, member } = context;
    expect(await getMembership(member)).toEqual({
      sharedId: owner.sharedId,
      listName: "Groceries",
      memberId: member.memberId,
      notify: true,
      invite: null,
      members: [
        { id: owner.memberId, displayName: "Alex", isOwner: true },
        { id: member.memberId, displayName: "Jo", isOwner: false },
      ],
    });
  });

  test("an invite has a code of 128 bits and lasts 7 days", async () => {
    expect((await getMembership(context.owner)).invite).toEqual({
      code: expect.stringMatching(/^[0-9a-f]{32}$/),
      expiresAt: "2027-01-17T10:00:00.000Z",
      isExpired: false,
    });
  });

  test("an invite is refused after 7 days", async () => {
    context.now = new Date("2027-01-17T10:00:00Z");
    expect(await context.stranger.join(context.owner)).toMatchObject({
      status: 410,
      body: { code: "invite_expired" },
    });
  });

  test("a preview shows the list's current name", async () => {
    const timestamps = { name: "001799557200000-00000-a" };
    await context.member.push([
      createTitleChange("", { entityType: "list", fields: { name: "Food" }, timestamps }),
    ]);
    expect((await getPreview(context.owner)).body).toEqual({
      listName: "Food",
      ownerName: "Alex",
      memberCount: 2,
    });
  });

  test("resetting the invite replaces the code", async () => {
    const { owner, stranger } = context;
    const { body } = await owner.send("POST", `/shares/${owner.sharedId}/invite`);
    expect((await stranger.join(owner)).status).toBe(403);
    expect((await stranger.join({ sharedId: owner.sharedId, inviteCode: body.invite.code })).status).toBe(
      200,
    );
  });

  test("joining twice gives the same member", async () => {
    const { memberId } = context.member;
    const { body } = await context.member.join(context.owner);
    expect(body.memberId).toBe(memberId);
    expect(body.members).toHaveLength(2);
  });

  test("concurrent joins stop at the member limit", async () => {
    const clients = Array.from({ length: MAX_MEMBERS + 5 }, () => new ApiClient(context.url));
    const responses = await Promise.all(clients.map((client) => client.join(context.owner)));
    expect((await getMembership(context.owner)).members).toHaveLength(MAX_MEMBERS);
    expect(responses.find(({ status }) => status === 409).body.message).toContain("50 members");
  });

  test("a member sets their own notify flag and name", async () => {
    const { member } = context;
    await member.send("PUT", `/members/${member.memberId}`, { notify: false, displayName: " Zoë'); -- " });
    expect(await getMembership(member)).toMatchObject({
      notify: false,
      members: [{}, { displayName: "Zoë'); --" }],
    });
  });

  test.each(["", "   ", "a".repeat(41), "\0"])("the display name %j is refused", async (displayName) => {
    const { member } = context;
    const response = await member.send("PUT", `/members/${member.memberId}`, { notify: true, displayName });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("displayName") },
    });
  });

  test("a member can leave and join again with the same invite", async () => {
    const { owner, member } = context;
    await member.send("DELETE", `/shares/${member.sharedId}/members/${member.memberId}`);
    expect((await getMembership(owner)).members).toHaveLength(1);
    expect((await member.join(owner)).status).toBe(200);
  });

  test("the owner cannot leave", async () => {
    const { owner } = context;
    const response = await owner.send("DELETE", `/shares/${owner.sharedId}/members/${owner.memberId}`);
    expect(response).toMatchObject({ status: 409, body: { code: "owner_cannot_leave" } });
  });

  test("ending a share makes it unknown to its members and its invite invalid", async () => {
    const { owner, member } = context;
    await owner.send("DELETE", `/shares/${owner.sharedId}`);
    expect((await getMembership(member)).code).toBe("not_found");
    expect((await getPreview(owner)).body.code).toBe("invite_invalid");
  });
});

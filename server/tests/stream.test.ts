import { connectStream, createTitleChange, waitForMessage } from "../../test/sharing/apiClient";
import { describeContract } from "../../test/sharing/contract";

describeContract("stream", (context) => {
  const endShare = () => context.owner.send("DELETE", `/shares/${context.owner.sharedId}`);

  /** Events arrive in order, so a stream that the share's end has closed has received all earlier ones. */
  async function collectMessageTypes(stream) {
    await endShare();
    await stream.closeCode;
    return stream.messages.map(({ type }) => type);
  }

  test("a push is announced to the other member, with a notification", async () => {
    const stream = await context.member.openStream();
    await context.owner.push([createTitleChange("Milk"), createTitleChange("Eggs")]);
    await waitForMessage(stream, "notification");
    expect(stream.messages.slice(-2)).toEqual([{ type: "changed" }, { type: "notification", cursor: 2 }]);
  });

  test("the author is not notified", async () => {
    const stream = await context.owner.openStream();
    await context.owner.push([createTitleChange("Milk")]);
    expect(await collectMessageTypes(stream)).not.toContain("notification");
  });

  test("a member who turns notify off while connected is not notified", async () => {
    const { owner, member } = context;
    const stream = await member.openStream();
    await member.send("PUT", `/members/${member.memberId}`, { notify: false });
    await waitForMessage(stream, "changed");
    await owner.push([createTitleChange("Milk")]);
    expect(await collectMessageTypes(stream)).not.toContain("notification");
  });

  test("a repeated push notifies once", async () => {
    const stream = await context.member.openStream();
    const changes = [createTitleChange("Milk")];
    await context.owner.push(changes);
    await context.owner.push(changes);
    expect((await collectMessageTypes(stream)).filter((type) => type === "notification")).toHaveLength(1);
  });

  test("a new member is announced", async () => {
    const stream = await context.owner.openStream();
    await context.stranger.join(context.owner);
    await waitForMessage(stream, "changed");
    expect((await context.owner.pull()).membership.members).toHaveLength(3);
  });

  test("removal closes the member's stream and no other", async () => {
    const { owner, member } = context;
    const [ownerStream, memberStream] = [await owner.openStream(), await member.openStream()];
    await owner.send("DELETE", `/shares/${owner.sharedId}/members/${member.memberId}`);
    expect(await memberStream.closeCode).toBe(4403);
    await waitForMessage(ownerStream, "changed");
    expect(ownerStream.socket.readyState).toBe(ownerStream.socket.OPEN);
  });

  test("ending the share closes its streams", async () => {
    const stream = await context.member.openStream();
    await endShare();
    expect(await stream.closeCode).toBe(4403);
  });

  test("a stream gets nothing before its token", async () => {
    const anonymousStream = await connectStream(context.url, context.owner.sharedId);
    const memberStream = await context.member.openStream();
    await context.owner.push([createTitleChange("Milk")]);
    await waitForMessage(memberStream, "notification");
    anonymousStream.socket.send("not JSON");
    expect(await anonymousStream.closeCode).toBe(4401);
    expect(anonymousStream.messages).toEqual([]);
  });
});

import { MAX_BATCH_CHANGES, MAX_BODY_BYTES } from "../../src/domain/sharing/limits";
import { createTitleChange } from "../../test/sharing/apiClient";
import { describeContract } from "../../test/sharing/contract";

const TIMESTAMP = "001799557200000-00000-a";

const createChanges = (count) =>
  Array.from({ length: count }, (_, index) => createTitleChange(`Item ${index}`));

function createFieldChange(name, value, overrides = {}) {
  return createTitleChange("", {
    fields: { [name]: value },
    timestamps: { [name]: TIMESTAMP },
    ...overrides,
  });
}

describeContract("changes", (context) => {
  test("a pushed change reaches the other member with its author", async () => {
    const change = createTitleChange("Milk");
    await context.owner.push([change]);
    expect((await context.member.pull()).entries).toEqual([{ authorId: context.owner.memberId, change }]);
  });

  test("a change stays in its own share", async () => {
    await context.stranger.createShare();
    await context.stranger.push([createTitleChange("Private")]);
    expect(await context.member.pullAll()).toEqual([]);
  });

  test.each(["牛奶 🥛", "a\0b", "\ud83d", `'); DROP TABLE changes; -- "{\\}"`])(
    "the title %j is unchanged",
    async (title) => {
      const change = createTitleChange(title);
      await context.owner.push([change]);
      expect(await context.member.pullAll()).toEqual([change]);
    },
  );

  test("a change with an old timestamp reaches a member who has already pulled", async () => {
    await context.member.push([createTitleChange("New")]);
    const { cursor } = await context.member.pull();
    const lateChange = createTitleChange("Old", { timestamps: { title: "000000000000001-00000-a" } });
    await context.owner.push([lateChange]);
    expect((await context.member.pull(cursor)).entries).toMatchObject([{ change: lateChange }]);
  });

  test("a push that is repeated, also concurrently, applies once", async () => {
    const changes = createChanges(3);
    const responses = await Promise.all([1, 2, 3, 4].map(() => context.owner.push(changes)));
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await context.member.pullAll()).toEqual(changes);
  });

  test("a reader that polls during eight concurrent writers skips no change", async () => {
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (const change of createChanges(50)) await context.owner.push([change]);
    });
    void Promise.all(writers).finally(() => (isWriting = false));

    let page = { cursor: 0, hasMore: true };
    let changeCount = 0;
    for (let isLastPull = false; !isLastPull || page.hasMore;) {
      isLastPull = !isWriting;
      page = await context.member.pull(page.cursor);
      changeCount += page.entries.length;
    }
    expect(changeCount).toBe(400);
  });

  test("a pull is paged by count", async () => {
    const changes = createChanges(MAX_BATCH_CHANGES + 1);
    await context.owner.push(changes.slice(0, -1));
    await context.owner.push(changes.slice(-1));
    expect(await context.member.pull()).toMatchObject({
      entries: { length: MAX_BATCH_CHANGES },
      hasMore: true,
    });
    expect(await context.member.pullAll()).toEqual(changes);
  });

  test("a pull is paged by size", async () => {
    const changes = Array.from({ length: 30 }, () => createFieldChange("notes", "牛".repeat(20_000)));
    await context.owner.push(changes.slice(0, 15));
    await context.owner.push(changes.slice(15));
    expect(Buffer.byteLength(JSON.stringify(await context.member.pull()))).toBeLessThan(MAX_BODY_BYTES);
    expect(await context.member.pullAll()).toEqual(changes);
  });

  const reversedSchedule = { startDate: "2027-01-02", endDate: "2027-01-01", startTime: null, endTime: null };

  test.each([
    ["200 characters", createTitleChange("a".repeat(201))],
    ["20000 characters", createFieldChange("notes", "a".repeat(20_001))],
    ["isFavorite", createFieldChange("isFavorite", true)],
    ["listId", createFieldChange("listId", "inbox")],
    ["dueDate", createFieldChange("dueDate", "2027-02-30")],
    ["deletedAt", createFieldChange("deletedAt", null, { entityType: "list" })],
    ["entityType", createFieldChange("title", "Diary", { entityType: "note" })],
    ["endDate", createFieldChange("schedule", reversedSchedule, { entityType: "event" })],
    ["same keys", createTitleChange("Milk", { timestamps: {} })],
    ["100 years", createTitleChange("Milk", { timestamps: { title: "999999999999999-00000-a" } })],
  ])("a rejection names the change and %j, and stores nothing", async (reason, change) => {
    const response = await context.owner.push([createTitleChange("Valid"), change]);
    expect(response).toMatchObject({
      status: 422,
      body: { rejections: [{ changeId: change.changeId, reason: expect.stringContaining(reason) }] },
    });
    expect(await context.member.pullAll()).toEqual([]);
  });

  test("a batch past the limit is refused with the limit", async () => {
    const response = await context.owner.push(createChanges(MAX_BATCH_CHANGES + 1));
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining("200 items") } });
  });

  test.each(["-1", "1.5", "abc", "1e30"])("since=%s is refused", async (since) => {
    const response = await context.owner.send(
      "GET",
      `/shares/${context.owner.sharedId}/changes?since=${since}`,
    );
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining("since") } });
  });
});

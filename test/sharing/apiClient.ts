import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent, request as sendHttpRequest } from "node:http";
import { text } from "node:stream/consumers";

import WebSocket from "ws";

import type { ChangePage, Membership, StreamMessage } from "../../src/domain/sharing/protocol";
import type { SharedChange } from "../../src/domain/sharing/sharedChange";

/** Bounded, so that a burst waits here and does not overflow the server's listen backlog. */
const agent = new Agent({ keepAlive: true, maxSockets: 128 });

export type ApiResponse<Body = unknown> = { status: number; body: Body };

export type TestStream = { socket: WebSocket; messages: StreamMessage[]; closeCode: Promise<number> };

export function createTitleChange(title: string, overrides: Partial<SharedChange> = {}): SharedChange {
  return {
    changeId: randomUUID(),
    entityType: "task",
    entityId: randomUUID(),
    fields: { title },
    timestamps: { title: "001799557200000-00000-a" },
    ...overrides,
  };
}

/** Opens a WebSocket that records its messages, without sending a token. */
export async function connectStream(serverUrl: string, sharedId: string): Promise<TestStream> {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/shares/${sharedId}/stream`);
  const messages: StreamMessage[] = [];
  socket.on("message", (data: Buffer) => messages.push(JSON.parse(data.toString()) as StreamMessage));
  const closeCode = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  return { socket, messages, closeCode };
}

export async function waitForMessage(stream: TestStream, type: StreamMessage["type"]): Promise<void> {
  while (!stream.messages.some((message) => message.type === type)) await once(stream.socket, "message");
}

/** One device at the level of HTTP, with none of the app's logic. */
export class ApiClient {
  sharedId = "";
  memberId = "";
  inviteCode = "";

  constructor(
    public serverUrl: string,
    readonly token = randomBytes(32).toString("hex"),
  ) {}

  send<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const contentType = body === undefined ? {} : { "content-type": "application/json" };
    const headers = { authorization: `Bearer ${this.token}`, ...contentType };
    return new Promise((resolve, reject) => {
      const request = sendHttpRequest(this.serverUrl + path, { method, headers, agent }, (response) => {
        text(response).then(
          (json) => resolve({ status: response.statusCode ?? 0, body: JSON.parse(json || "null") as Body }),
          reject,
        );
      });
      request.on("error", reject).end(JSON.stringify(body));
    });
  }

  async createShare(): Promise<ApiResponse<Membership>> {
    const body = { listName: "Groceries", displayName: "Alex", notify: true };
    return this.storeMembership(await this.send("POST", "/shares", body));
  }

  async join({
    sharedId,
    inviteCode,
  }: {
    sharedId: string;
    inviteCode: string;
  }): Promise<ApiResponse<Membership>> {
    const body = { inviteCode, displayName: "Jo", notify: true };
    return this.storeMembership(await this.send("POST", `/shares/${sharedId}/members`, body));
  }

  push(changes: unknown[]): Promise<ApiResponse> {
    return this.send("POST", `/shares/${this.sharedId}/changes`, { changes });
  }

  async pull(since = 0): Promise<ChangePage> {
    const { status, body } = await this.send<ChangePage>(
      "GET",
      `/shares/${this.sharedId}/changes?since=${since}`,
    );
    if (status !== 200) throw new Error(`The pull failed with status ${status}`);
    return body;
  }

  async pullAll(): Promise<unknown[]> {
    const changes: unknown[] = [];
    let page: ChangePage | undefined;
    do {
      page = await this.pull(page?.cursor);
      changes.push(...page.entries.map(({ change }) => change));
    } while (page.hasMore);
    return changes;
  }

  async openStream(): Promise<TestStream> {
    const stream = await connectStream(this.serverUrl, this.sharedId);
    stream.socket.send(JSON.stringify({ token: this.token }));
    await waitForMessage(stream, "ready");
    return stream;
  }

  private storeMembership(response: ApiResponse<Membership>): ApiResponse<Membership> {
    if (response.status < 300) {
      this.sharedId = response.body.sharedId;
      this.memberId = response.body.memberId;
      this.inviteCode = response.body.invite?.code ?? "";
    }
    return response;
  }
}

/** Creates a share with an owner and one other member, who may use a different server process. */
export async function createSharedPair(
  ownerUrl: string,
  memberUrl = ownerUrl,
): Promise<{ owner: ApiClient; member: ApiClient }> {
  const owner = new ApiClient(ownerUrl);
  const member = new ApiClient(memberUrl);
  await owner.createShare();
  await member.join(owner);
  return { owner, member };
}

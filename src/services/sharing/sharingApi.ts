import type { z } from "zod";

import type { InviteReference } from "../../domain/sharing/invite";
import { REQUEST_TIMEOUT_MS } from "../../domain/sharing/limits";
import {
  type ChangePage,
  changePageSchema,
  type ErrorResponse,
  errorResponseSchema,
  type InvitePreview,
  invitePreviewSchema,
  type MemberProfile,
  type Membership,
  membershipSchema,
} from "../../domain/sharing/protocol";
import type { SharedChange } from "../../domain/sharing/sharedChange";
import type { HttpRequest, HttpResponse, SharingServer, StreamListener } from "../../types/adapters/sharing";

const NO_CONTENT = 204;
const REFUSAL_STATUSES = [401, 403, 404];

/** A request that did not succeed. `response` is null when the server could not be reached. */
export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly details: ErrorResponse | undefined;

  constructor(readonly response: HttpResponse | null) {
    super(
      response
        ? `The sharing server answered with status ${response.status}.`
        : "The sharing server did not answer.",
    );
    this.details = errorResponseSchema.safeParse(response?.body).data;
  }
}

/** Whether the response says that this device has no access to the share. */
export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && REFUSAL_STATUSES.includes(error.response?.status ?? 0);
}

/** Like isRefusal, but false for a refusal by a proxy, which says nothing about the share. */
export function isRefusalByServer(error: unknown): boolean {
  return isRefusal(error) && error.details !== undefined;
}

/** The routes of the sharing server. Every method but openStream rejects with a RequestError. */
export class SharingApi {
  constructor(
    private readonly server: SharingServer,
    private readonly getToken: () => Promise<string>,
  ) {}

  createShare(listName: string, profile: MemberProfile): Promise<Membership> {
    return this.fetchBody(membershipSchema, "POST", "/shares", { listName, ...profile });
  }

  deleteShare(sharedId: string): Promise<void> {
    return this.send("DELETE", `/shares/${sharedId}`);
  }

  resetInvite(sharedId: string): Promise<Membership> {
    return this.fetchBody(membershipSchema, "POST", `/shares/${sharedId}/invite`, {});
  }

  previewInvite({ sharedId, inviteCode }: InviteReference): Promise<InvitePreview> {
    return this.fetchBody(invitePreviewSchema, "POST", `/shares/${sharedId}/preview`, { inviteCode });
  }

  join({ sharedId, inviteCode }: InviteReference, profile: MemberProfile): Promise<Membership> {
    return this.fetchBody(membershipSchema, "POST", `/shares/${sharedId}/members`, {
      inviteCode,
      ...profile,
    });
  }

  getMembership(sharedId: string): Promise<Membership> {
    return this.fetchBody(membershipSchema, "GET", `/shares/${sharedId}/members`);
  }

  deleteMember(sharedId: string, memberId: string): Promise<void> {
    return this.send("DELETE", `/shares/${sharedId}/members/${memberId}`);
  }

  setNotify(memberId: string, notify: boolean): Promise<void> {
    return this.send("PUT", `/members/${memberId}`, { notify });
  }

  push(sharedId: string, changes: SharedChange[]): Promise<void> {
    return this.send("POST", `/shares/${sharedId}/changes`, { changes });
  }

  pull(sharedId: string, cursor: number): Promise<ChangePage> {
    return this.fetchBody(changePageSchema, "GET", `/shares/${sharedId}/changes?since=${cursor}`);
  }

  /** Returns a function that closes the stream. */
  openStream(sharedId: string, token: string, listener: StreamListener): () => void {
    return this.server.openStream(`/shares/${sharedId}/stream`, JSON.stringify({ token }), listener);
  }

  private async request(method: HttpRequest["method"], path: string, body?: object): Promise<HttpResponse> {
    const token = await this.getToken();
    return this.server.sendRequest({ method, path, token, body }, REQUEST_TIMEOUT_MS).catch(() => {
      throw new RequestError(null);
    });
  }

  /** Accepts 204 only: a Wi-Fi login page answers 200, and must not count as an acknowledgement. */
  private async send(method: HttpRequest["method"], path: string, body?: object): Promise<void> {
    const response = await this.request(method, path, body);
    if (response.status !== NO_CONTENT) throw new RequestError(response);
  }

  private async fetchBody<Body>(
    schema: z.ZodType<Body>,
    method: HttpRequest["method"],
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await this.request(method, path, body);
    const result = schema.safeParse(response.body);
    if (!result.success) throw new RequestError(response);
    return result.data;
  }
}

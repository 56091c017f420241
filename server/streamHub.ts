import type { WebSocket } from "@fastify/websocket";
import type { FastifyBaseLogger } from "fastify";

import { findMemberByToken } from "./authorization";
import type { MemberRecord, ShareEvent, ShareRepository } from "./shareRepository";
import { HEARTBEAT_INTERVAL_MS } from "../src/domain/sharing/limits";
import type { StreamMessage } from "../src/domain/sharing/protocol";

export const CLOSE_CODES = { serverError: 1011, unauthorized: 4401, notAMember: 4403 };

/** `member` is null until the token is verified, and nothing is sent before that. */
type Stream = { socket: WebSocket; tokenHash: string; member: MemberRecord | null };

function sendMessage(stream: Stream, message: StreamMessage): void {
  stream.socket.send(JSON.stringify(message));
}

/** The open streams of this process. Turns repository events into messages for current members. */
export class StreamHub {
  private readonly streamsByShare = new Map<string, Set<Stream>>();
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly repository: ShareRepository,
    private readonly logger: FastifyBaseLogger,
  ) {}

  async start(): Promise<void> {
    await this.repository.subscribe((event) => this.handleEvent(event));
    this.heartbeatTimer = setInterval(() => {
      for (const sharedId of this.streamsByShare.keys()) this.broadcast(sharedId, { type: "heartbeat" });
    }, HEARTBEAT_INTERVAL_MS);
  }

  stop(): void {
    clearInterval(this.heartbeatTimer);
  }

  /** Registers the stream before verifying it, so that a removal during the verification is not missed. */
  async addStream(sharedId: string, socket: WebSocket, tokenHash: string): Promise<void> {
    const stream: Stream = { socket, tokenHash, member: null };
    const streams = this.streamsByShare.get(sharedId) ?? new Set();
    this.streamsByShare.set(sharedId, streams.add(stream));
    socket.once("close", () => {
      streams.delete(stream);
      if (streams.size === 0) this.streamsByShare.delete(sharedId);
    });
    await this.verifyStreams(sharedId, [stream]);
  }

  private handleEvent(event: ShareEvent): void {
    switch (event.type) {
      case "changes":
        return this.broadcast(event.sharedId, { type: "changed" }, ({ id }) => id !== event.authorId);
      case "notification":
        return this.broadcast(
          event.sharedId,
          { type: "notification", cursor: event.message.cursor },
          ({ id, notify }) => notify && id !== event.message.authorId,
        );
      case "members":
        return this.refreshShare(event.sharedId);
      case "resubscribed":
        for (const sharedId of this.streamsByShare.keys()) this.refreshShare(sharedId);
    }
  }

  private broadcast(
    sharedId: string,
    message: StreamMessage,
    isRecipient: (member: MemberRecord) => boolean = () => true,
  ): void {
    for (const stream of this.streamsByShare.get(sharedId) ?? []) {
      if (stream.member && isRecipient(stream.member)) sendMessage(stream, message);
    }
  }

  private refreshShare(sharedId: string): void {
    const streams = this.streamsByShare.get(sharedId);
    if (streams) void this.verifyStreams(sharedId, [...streams]);
  }

  /** Closes the streams of non-members and tells the others to pull. */
  private async verifyStreams(sharedId: string, streams: Stream[]): Promise<void> {
    try {
      const share = await this.repository.findShare(sharedId);
      for (const stream of streams) {
        const type = stream.member ? "changed" : "ready";
        stream.member = findMemberByToken(share, stream.tokenHash) ?? null;
        if (stream.member) sendMessage(stream, { type });
        else stream.socket.close(CLOSE_CODES.notAMember);
      }
    } catch (error) {
      this.logger.error({ err: error, sharedId }, "stream verification failed");
      for (const stream of streams) stream.socket.close(CLOSE_CODES.serverError);
    }
  }
}

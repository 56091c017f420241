import type { SharingApi } from "./sharingApi";
import { HEARTBEAT_INTERVAL_MS, REQUEST_TIMEOUT_MS } from "../../domain/sharing/limits";
import { type StreamMessage, streamMessageSchema } from "../../domain/sharing/protocol";

const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;

type StreamHandlers = {
  onMessage: (message: StreamMessage) => void;
  /** Called when a stream that was ready has ended. A failed attempt to connect is not reported. */
  onDrop: () => void;
};

function parseMessage(text: string): StreamMessage | null {
  try {
    return streamMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The WebSocket of one share. It counts as dropped when the server's heartbeat stops. */
export class ShareStream {
  private state: "closed" | "connecting" | "ready" = "closed";
  private closeSocket: (() => void) | null = null;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: SharingApi,
    private readonly sharedId: string,
    private readonly handlers: StreamHandlers,
  ) {}

  get isReady(): boolean {
    return this.state === "ready";
  }

  /** Does nothing if the stream is open. */
  open(token: string): void {
    if (this.state !== "closed") return;
    this.state = "connecting";
    this.restartSilenceTimer(REQUEST_TIMEOUT_MS);
    this.closeSocket = this.api.openStream(this.sharedId, token, {
      onMessage: (text) => this.handleMessage(parseMessage(text)),
      onClose: () => this.handleEnd(),
    });
  }

  close(): void {
    clearTimeout(this.silenceTimer);
    this.state = "closed";
    this.closeSocket?.();
    this.closeSocket = null;
  }

  private restartSilenceTimer(timeoutMs: number): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.handleEnd(), timeoutMs);
  }

  private handleMessage(message: StreamMessage | null): void {
    if (message === null) return;
    this.state = "ready";
    this.restartSilenceTimer(SILENCE_TIMEOUT_MS);
    this.handlers.onMessage(message);
  }

  private handleEnd(): void {
    const wasReady = this.isReady;
    this.close();
    if (wasReady) this.handlers.onDrop();
  }
}

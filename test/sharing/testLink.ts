import WebSocket from "ws";

import { ApiClient } from "./apiClient";
import type { HttpRequest, HttpResponse, SharingServer } from "../../src/types/adapters/sharing";

type Deliver = (request: HttpRequest) => Promise<HttpResponse>;

/** One device's connection to a server on loopback, which a test can cut or tamper with. */
export class TestLink implements SharingServer {
  readonly requests: HttpRequest[] = [];
  /** The onClose listener of each stream that has received a message. */
  readonly openStreams = new Set<() => void>();
  isOffline = false;
  /** While false, a stream never connects, as behind a proxy that blocks WebSockets. */
  allowsStreams = false;
  intercept = (request: HttpRequest, deliver: Deliver) => deliver(request);

  constructor(readonly url: string) {}

  async sendRequest(request: HttpRequest) {
    if (this.isOffline) throw new Error("The test link is offline.");
    this.requests.push(request);
    return this.intercept(request, async ({ method, path, token, body }) => ({
      ...(await new ApiClient(this.url, token).send(method, path, body)),
      retryAfterMs: 0,
    }));
  }

  openStream(path, firstMessage, { onMessage, onClose }) {
    if (!this.allowsStreams) return () => undefined;
    const socket = new WebSocket(this.url.replace("http", "ws") + path);
    socket.on("open", () => socket.send(firstMessage));
    socket.on("message", (data) => {
      this.openStreams.add(onClose);
      onMessage(data.toString());
    });
    // Every error is followed by a close event.
    socket.on("error", () => undefined).on("close", onClose);
    return () => {
      this.openStreams.delete(onClose);
      socket.removeAllListeners("message").off("close", onClose).terminate();
    };
  }

  dropStreams() {
    [...this.openStreams].forEach((onClose) => onClose());
  }
}

import type { FastifyBaseLogger } from "fastify";
import { Client, type ClientConfig } from "pg";

import type { ShareEvent, ShareEventListener } from "../shareRepository";

/** The members_changed trigger names this channel too. */
export const EVENT_CHANNEL = "share_events";

const RECONNECT_DELAY_MS = 500;
/** An idle connection that the network has dropped reports nothing until it is used. */
const PROBE_INTERVAL_MS = 5_000;

/** A LISTEN connection that reconnects until it is closed. */
export class EventSubscription {
  private client: Client | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly config: ClientConfig,
    private readonly listener: ShareEventListener,
    private readonly logger: FastifyBaseLogger,
  ) {}

  get isConnected(): boolean {
    return this.client !== null;
  }

  async connect(): Promise<void> {
    const client = new Client(this.config);
    client.on("error", (error) => this.handleDisconnect(client, error));
    client.on("notification", ({ payload }) => {
      if (payload) this.listener(JSON.parse(payload) as ShareEvent);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isClosed) return client.end();

    this.client = client;
    this.timer = setInterval(() => {
      client.query("SELECT 1").catch((error: unknown) => this.handleDisconnect(client, error));
    }, PROBE_INTERVAL_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.disconnect();
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private handleDisconnect(client: Client, error: unknown): void {
    if (client !== this.client) return;
    void this.disconnect();
    this.scheduleReconnect(error);
  }

  private scheduleReconnect(cause: unknown): void {
    if (this.isClosed) return;
    this.logger.warn({ err: cause }, "LISTEN connection is down");
    this.timer = setTimeout(() => {
      this.connect().then(
        () => this.listener({ type: "resubscribed" }),
        (error: unknown) => this.scheduleReconnect(error),
      );
    }, RECONNECT_DELAY_MS);
  }
}

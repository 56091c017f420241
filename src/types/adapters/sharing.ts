export type HttpRequest = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  token: string;
  body?: object;
};

export type HttpResponse = { status: number; body: unknown; retryAfterMs: number };

export type StreamListener = { onMessage: (text: string) => void; onClose: () => void };

export type SharingServer = {
  /** The server's public address, with no trailing slash. */
  url: string;
  /** Resolves for every HTTP status. Rejects when there is no response before the timeout. */
  sendRequest: (request: HttpRequest, timeoutMs: number) => Promise<HttpResponse>;
  /** Sends `firstMessage` once connected. Returns a function that closes the stream without calling onClose. */
  openStream: (path: string, firstMessage: string, listener: StreamListener) => () => void;
};

export type SharingAdapters = {
  /** Null in a build that has no server address. */
  server: SharingServer | null;
  /** Null where the host has no system share sheet. */
  openShareSheet: ((text: string) => Promise<void>) | null;
  readClipboard: () => Promise<string>;
  /** Starts or stops the periodic catch-up that runs while the app is closed. */
  setBackgroundSync: (isEnabled: boolean) => Promise<void>;
};

import axios from "axios";

import type { SharingServer } from "../../types/adapters/sharing";

export function createSharingServer(address: string): SharingServer {
  const url = address.replace(/\/+$/, "");
  return {
    url,

    async sendRequest({ method, path, token, body }, timeoutMs) {
      const response = await axios.request<unknown>({
        method,
        url: url + path,
        data: body,
        headers: { Authorization: `Bearer ${token}` },
        timeout: timeoutMs,
        validateStatus: null,
      });
      const retryAfterSeconds = Number(response.headers["retry-after"]) || 0;
      return { status: response.status, body: response.data, retryAfterMs: retryAfterSeconds * 1000 };
    },

    openStream(path, firstMessage, listener) {
      const socket = new WebSocket(url.replace(/^http/, "ws") + path);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = (event) => listener.onMessage(String(event.data));
      socket.onclose = listener.onClose;
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}

import type { PushSender } from "../pushSender";
import type { ShareRepository } from "../shareRepository";

export type RouteContext = {
  repository: ShareRepository;
  pushSender: PushSender;
  getNow: () => Date;
  /** Route options with the tighter rate limit, for routes that a non-member may call. */
  joinRouteOptions: { config: { rateLimit: { max: number } } };
};

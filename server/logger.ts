import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { type DestinationStream, pino } from "pino";

type CodedError = Error & { code?: string };

/** Writes JSON lines with no headers, bodies, client addresses or database row values. */
export function createLogger(level: string, destination?: DestinationStream): FastifyBaseLogger {
  const serializers = {
    req: ({ method, url }: FastifyRequest) => ({ method, url }),
    err: ({ name, message, code, stack }: CodedError) => ({ name, message, code, stack }),
  };
  return pino({ level, serializers }, destination);
}

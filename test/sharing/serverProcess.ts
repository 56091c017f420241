import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const UNREACHABLE_RATE_LIMIT = "1000000";

export type ServerProcess = {
  url: string;
  /** Sends `signal` and resolves with the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

function waitForUrl(child: ChildProcessByStdio<null, Readable, Readable>): Promise<string> {
  return new Promise((resolve, reject) => {
    let errorOutput = "";
    child.stderr.on("data", (chunk: Buffer) => (errorOutput += chunk.toString()));
    child.on("close", (code) => reject(new Error(`The server exited with code ${code}: ${errorOutput}`)));
    const lines = createInterface(child.stdout).on("line", (line) => {
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (!url) return;
      lines.close();
      child.stdout.resume();
      resolve(url);
    });
  });
}

/** Runs the production entry point on loopback. Port 0 picks a free port. */
export async function startServerProcess(databaseUrl: string, port = 0): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: String(port),
      LOG_LEVEL: "info",
      REQUESTS_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
      JOINS_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    },
  });
  const exited = once(child, "exit");
  return {
    url: await waitForUrl(child),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

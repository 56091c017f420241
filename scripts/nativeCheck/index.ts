import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ANDROID_CHECKS } from "./androidChecks";
import { createAutolinkingChecks } from "./autolinkingChecks";
import { IOS_CHECKS } from "./iosChecks";
import { type Checks, generateNativeProjects, type ReadFile } from "./nativeProjects";

function runChecks(platformName: string, checks: Checks, readFile: ReadFile): void {
  for (const [description, check] of Object.entries(checks)) {
    try {
      check(readFile);
      console.log(`ok    ${platformName}: ${description}`);
    } catch (error) {
      console.error(`FAIL  ${platformName}: ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

const directory = mkdtempSync(path.join(tmpdir(), "offhand-prebuild-"));
try {
  const readFile = generateNativeProjects(directory);
  runChecks("iOS", { ...IOS_CHECKS, ...createAutolinkingChecks("ios") }, readFile);
  runChecks("Android", { ...ANDROID_CHECKS, ...createAutolinkingChecks("android") }, readFile);
} finally {
  rmSync(directory, { recursive: true });
}

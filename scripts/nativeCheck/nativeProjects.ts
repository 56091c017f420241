import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "assets",
  "modules",
  "plugins",
  "src",
];

/** Reads a generated file by its path from the project's root. */
export type ReadFile = (relativePath: string) => string;

/** Assertions by their description. One fails by throwing. */
export type Checks = Record<string, (readFile: ReadFile) => void>;

export type LinkedModule = { name: string; sourceDirectories: string[] };

type ExpoModules = {
  modules: { packageName: string; projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
};

type ReactNativeConfig = {
  dependencies: Record<string, { root: string; platforms: { android?: { sourceDir: string } } }>;
};

function runExpo(directory: string, binaryName: string, commandArguments: string[]): string {
  const binaryPath = path.join(ROOT_DIRECTORY, "node_modules/expo/bin", binaryName);
  return execFileSync(process.execPath, [binaryPath, ...commandArguments], {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Generates ios/ and android/ in `directory`, from a copy of the sources. It needs no SDK and no network. */
export function generateNativeProjects(directory: string): ReadFile {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"), "junction");
  runExpo(directory, "cli", ["prebuild", "--no-install"]);
  return (relativePath) => readFileSync(path.join(directory, relativePath), "utf8");
}

/** Returns the Expo and React Native modules that a build for `platform` would link. */
export function listLinkedModules(platform: "ios" | "android"): LinkedModule[] {
  const resolve = (command: string): unknown =>
    JSON.parse(runExpo(ROOT_DIRECTORY, "autolinking", [command, "--platform", platform, "--json"]));
  const { modules } = resolve("resolve") as ExpoModules;
  const { dependencies } = resolve("react-native-config") as ReactNativeConfig;
  return [
    ...modules.map(({ packageName, projects = [], pods = [] }) => ({
      name: packageName,
      sourceDirectories: [
        ...projects.map(({ sourceDir }) => sourceDir),
        ...pods.map(({ podspecDir }) => podspecDir),
      ],
    })),
    ...Object.entries(dependencies).map(([name, { root, platforms }]) => ({
      name,
      sourceDirectories: [platforms.android?.sourceDir ?? root],
    })),
  ];
}

/** Returns the first group of every match, sorted and without duplicates. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? ""))].sort();
}

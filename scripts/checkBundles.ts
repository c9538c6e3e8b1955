/** Exports the iOS and Android bundles, and fails if either contains development code. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), "utf8")).sources);
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes("/src/AppRoot.tsx")) {
    throw new Error(`The ${platform} source map does not list /src/AppRoot.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "leemark-bundles-"));
try {
  // Hermes bytecode is skipped because its compiler has no Arm Linux build.
  execFileSync(
    "expo",
    ["export", "--source-maps", "--no-bytecode", "--output-dir", outputDirectory],
    {
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
    },
  );
  for (const platform of PLATFORMS) {
    checkSources(platform, listBundledSources(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

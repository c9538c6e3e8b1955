/** Exports the iOS and Android bundles, and fails on development code or the other platform's. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Each platform's bundle must contain these modules, and the other's must not. */
const PLATFORM_MODULES = {
  ios: [
    "/node_modules/expo-widgets/",
    "/node_modules/react-native-watch-connectivity/",
    "/node_modules/@expo/ui/src/swift-ui/",
    "/src/widgets/components/IosWidget.tsx",
  ],
  android: [
    "/node_modules/react-native-android-widget/",
    "/src/widgets/components/AndroidWidget.tsx",
  ],
};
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
}

function checkPlatformModules(platform: string, sources: string[]): void {
  for (const [modulePlatform, modulePaths] of Object.entries(PLATFORM_MODULES)) {
    for (const modulePath of modulePaths) {
      const isBundled = sources.some((source) => source.includes(modulePath));
      if (isBundled !== (modulePlatform === platform)) {
        throw new Error(
          `The ${platform} bundle ${isBundled ? "contains" : "lacks"} ${modulePath}.`,
        );
      }
    }
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "leemark-bundles-"));
try {
  // Hermes bytecode is skipped because its compiler has no Arm Linux build, and minification
  // because it is slow and does not change which modules are bundled.
  execFileSync(
    "expo",
    ["export", "--source-maps", "--no-bytecode", "--no-minify", "--output-dir", outputDirectory],
    {
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
    },
  );
  for (const platform of Object.keys(PLATFORM_MODULES)) {
    const sources = listBundledSources(outputDirectory, platform);
    checkSources(platform, sources);
    checkPlatformModules(platform, sources);
    console.log(
      `${platform}: ${sources.length} modules, none from dev/, test/ or another platform`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

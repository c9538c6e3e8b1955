/** Generates the iOS and Android projects in a temporary copy and checks what they declare. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig, IOSConfig } from "expo/config-plugins";

import widgetNames from "@/widgets/widgetNames.json";

const COPIED_PATHS = ["app.config.js", "package.json", "assets", "plugins", "src", "targets"];
const LANGUAGES = ["en", "fr", "es", "it", "pt"];

const IOS_BACKGROUND_MODES = ["audio", "fetch", "location", "processing"];
// The lists of permissions are complete, so a microphone, Face ID or motion permission fails.
const IOS_USAGE_DESCRIPTIONS = [
  "NSCameraUsageDescription",
  // expo-dev-client adds this one, and removes it from a release build.
  "NSLocalNetworkUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "READ_EXTERNAL_STORAGE",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const projectRoot = mkdtempSync(path.join(tmpdir(), "leemark-prebuild-"));

const readProjectFile = (name: string) => readFileSync(path.join(projectRoot, name), "utf8");

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, group]) => group))].sort();
}

function generateProjects(): void {
  for (const name of COPIED_PATHS) cpSync(name, path.join(projectRoot, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(projectRoot, "node_modules"));
  execFileSync("expo", ["prebuild", "--no-install"], { cwd: projectRoot, stdio: "inherit" });
}

function checkIosTargets(): void {
  const project = readProjectFile("ios/Leemark.xcodeproj/project.pbxproj");
  assert.deepEqual(listMatches(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [
    "app.leemark",
    "app.leemark.watch",
    "app.leemark.widgets",
  ]);
  assert.deepEqual(listMatches(project, /\/\* (\S+) in Embed /g), [
    "ExpoWidgetsTarget.appex",
    "LeemarkWatch.app",
  ]);
  assert.match(project, /WKCompanionAppBundleIdentifier = app\.leemark;/);
  for (const target of ["Leemark", "ExpoWidgetsTarget"]) {
    assert.match(readProjectFile(`ios/${target}/${target}.entitlements`), /group\.app\.leemark/);
  }
}

function checkIosWidget(): void {
  assert.match(
    readProjectFile(`ios/ExpoWidgetsTarget/${widgetNames.ios}.swift`),
    /\.systemSmall, \.systemMedium, \.accessoryRectangular, \.accessoryCircular/,
  );
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, "ExpoWidgetsTarget");
  assert.deepEqual(
    project
      .pbxResourcesBuildPhaseObj(targetUuid)
      .files.map(({ comment }: { comment: string }) => comment),
    LANGUAGES.map(() => "Localizable.strings in Resources"),
  );
}

function checkIosPermissions(): void {
  const infoPlist = readProjectFile("ios/Leemark/Info.plist");
  assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g), IOS_USAGE_DESCRIPTIONS);
  const [modes] = listMatches(infoPlist, /UIBackgroundModes<\/key>(.+?)<\/array>/gs);
  assert.deepEqual(listMatches(modes, /<string>(.+?)</g), IOS_BACKGROUND_MODES);
}

async function checkAndroidProject(): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectRoot, "android/app/src/main/AndroidManifest.xml"),
  );
  const permissions = (manifest["uses-permission"] ?? [])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  assert.deepEqual(
    manifest.application?.[0].receiver?.map(({ $ }) => $["android:name"]),
    Object.values(widgetNames.android).map((name) => `.widget.${name}`),
  );
  for (const language of LANGUAGES) {
    const strings = readProjectFile(`android/app/src/main/res/values-b+${language}/strings.xml`);
    assert.match(strings, /name="widget_description"/);
  }
}

async function checkNativeProjects(): Promise<void> {
  try {
    generateProjects();
    checkIosTargets();
    checkIosWidget();
    checkIosPermissions();
    await checkAndroidProject();
    console.log("The targets, permissions and background modes are as expected.");
  } finally {
    rmSync(projectRoot, { recursive: true, force: true });
  }
}

void checkNativeProjects();

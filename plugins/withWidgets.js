/** Configures the widgets of both platforms, with their picker texts in every language. */
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} = require("expo/config-plugins");

const widgetNames = require("../src/widgets/widgetNames.json");

const IOS_TARGET_NAME = "ExpoWidgetsTarget";
const ANDROID_UPDATE_PERIOD_MS = 30 * 60_000;

const getPickerTexts = (language) => require(`../src/widgets/locales/${language}.json`).picker;

function getAndroidStrings(language) {
  const { name, mediumName, description } = getPickerTexts(language);
  return { widget_name: name, widget_medium_name: mediumName, widget_description: description };
}

function withAndroidTranslations(config) {
  for (const [language, locale] of Object.entries(config.locales)) {
    config.locales[language] = { ...locale, android: getAndroidStrings(language) };
  }
  return withStringsXml(config, (mod) => {
    const items = Object.entries(getAndroidStrings("en")).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

/** SwiftUI looks up the English text as a key, in the extension's own bundle. */
function formatIosStrings(language) {
  const [keys, values] = [getPickerTexts("en"), getPickerTexts(language)];
  return ["name", "description"]
    .map((field) => `${JSON.stringify(keys[field])} = ${JSON.stringify(values[field])};\n`)
    .join("");
}

function withIosTranslations(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    if (!target.buildPhases.some(({ comment }) => comment === "Resources")) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    }
    for (const language of Object.keys(config.locales)) {
      const groupName = `${IOS_TARGET_NAME}/${language}.lproj`;
      const filepath = `${language}.lproj/Localizable.strings`;
      const directory = path.join(mod.modRequest.platformProjectRoot, groupName);
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, "Localizable.strings"), formatIosStrings(language));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        filepath,
        groupName,
        targetUuid,
        isBuildFile: true,
      });
    }
    return mod;
  });
}

function createAndroidWidget(name, label, minWidth, targetCellWidth) {
  return {
    name,
    label,
    description: "@string/widget_description",
    minWidth,
    minHeight: "110dp",
    targetCellWidth,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  };
}

module.exports = function withWidgets(config) {
  const { bundleIdentifier } = config.ios;
  const { name, description } = getPickerTexts("en");
  const iosWidget = {
    name: widgetNames.ios,
    displayName: name,
    description,
    ios: {
      supportedFamilies: [
        "systemSmall",
        "systemMedium",
        "accessoryRectangular",
        "accessoryCircular",
      ],
      contentMarginsDisabled: true,
    },
  };
  const androidWidgets = [
    createAndroidWidget(widgetNames.android.small, "@string/widget_name", "110dp", 2),
    createAndroidWidget(widgetNames.android.medium, "@string/widget_medium_name", "270dp", 4),
  ];
  return withPlugins(config, [
    // Xcode mods run in reverse order, so this one finds the target that expo-widgets adds.
    withIosTranslations,
    withAndroidTranslations,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [iosWidget],
      },
    ],
    ["react-native-android-widget", { widgets: androidWidgets }],
  ]);
};

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDED_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_RETURN_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_STATEMENT = `do {
      var databaseDirectory = URL.documentsDirectory.appending(path: "SQLite", directoryHint: .isDirectory)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents/SQLite from backups failed: %@", error.localizedDescription)
    }`;

function addExclusionToAppDelegate(source) {
  if (source.includes(EXCLUSION_STATEMENT)) return source;
  if (!source.includes(LAUNCH_RETURN_STATEMENT)) {
    throw new Error(`AppDelegate.swift must contain "${LAUNCH_RETURN_STATEMENT}"`);
  }
  return source.replace(
    LAUNCH_RETURN_STATEMENT,
    `${EXCLUSION_STATEMENT}\n\n    ${LAUNCH_RETURN_STATEMENT}`,
  );
}

function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addExclusionToAppDelegate(modConfig.modResults.contents);
    return modConfig;
  });
}

function withAndroidRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function withAndroidRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

/** Keeps the health database out of iCloud and Android system backups. */
module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [withIosExclusion, withAndroidRulesAttribute, withAndroidRulesFile]);
};

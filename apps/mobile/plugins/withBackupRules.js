const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const INCLUDE_RULE = '<include domain="file" path="user.db" />';

/** Android 11 and earlier read the first manifest attribute, and later versions the second. */
const RULE_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_RESOURCES) {
    await writeFile(path.join(directory, `${name}.xml`), `${xml}\n`);
  }
  return config;
}

function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

/**
 * Limits Android's backup to the user database. Without rules the content exceeds the 25 MB quota,
 * which cancels the backup, and expo-secure-store's rules include no file at all.
 */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleResources]),
    setManifestAttributes,
  );
};

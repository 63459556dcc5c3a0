const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

// Only the database. Android drops a cloud backup of over 25 MB whole, and the id that a phone syncs under, which
// is in its preferences, must not reach a second phone.
const RECORDS = { include: { $: { domain: 'file', path: 'SQLite' } } };

const RULES = [
  // Up to Android 11.
  { attribute: 'fullBackupContent', name: 'backup_rules', xml: { 'full-backup-content': RECORDS } },
  {
    attribute: 'dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RECORDS, 'device-transfer': RECORDS } },
  },
];

async function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const { name, xml } of RULES) await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
  return config;
}

function pointToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULES) application.$[`android:${attribute}`] = `@xml/${name}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules);

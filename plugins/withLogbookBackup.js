// Limits Android's backup to the logbook. Settings, which can hold a typed location, the reference
// copy and the widget's state all live outside expo-sqlite's folder, and so stay out.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

const LOGBOOK_FOLDER = `<include domain="file" path="SQLite/" />`;
const RULES = [
  {
    // Android 11 and earlier
    attribute: "android:fullBackupContent",
    name: "logbook_backup",
    xml: `<full-backup-content>${LOGBOOK_FOLDER}</full-backup-content>`,
  },
  {
    attribute: "android:dataExtractionRules",
    name: "logbook_extraction",
    xml: `<data-extraction-rules>
  <cloud-backup>${LOGBOOK_FOLDER}</cloud-backup>
  <device-transfer>${LOGBOOK_FOLDER}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of RULES) {
    await writeFile(
      join(folder, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function pointAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return config;
}

export const withLogbookBackup = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), pointAtRules);

// Opens the bundled reference database on a phone, from a checked copy in the cache folder.
// That folder is apart from the logbook and outside the phone's backups. The system may empty it.
import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { importDatabaseFromAssetAsync, openDatabaseAsync } from "expo-sqlite";

import bundledDatabase from "../../assets/reference/reference.db";

const DRAFT_NAME = "draft.db";
// expo-asset leaves a copy of its own for each version that it unpacks.
const UNPACKED_ASSET = /^ExponentAsset-.*\.db$/;

async function isWhole(folder, name) {
  const database = await openDatabaseAsync(name, { useNewConnection: true }, folder.uri);
  try {
    const check = await database.getFirstAsync("PRAGMA quick_check");
    // An empty file passes the check too.
    const about = await database.getFirstAsync("SELECT 1 FROM sqlite_master WHERE name = 'about'");
    return check.quick_check === "ok" && about !== null;
  } finally {
    await database.closeAsync();
  }
}

/** Copying is not atomic, so the file takes its real name only once it has been checked. */
async function install(folder, name) {
  if (folder.exists) folder.delete();
  folder.create();
  await importDatabaseFromAssetAsync(DRAFT_NAME, { assetId: bundledDatabase }, folder.uri);
  if (!(await isWhole(folder, DRAFT_NAME))) {
    throw new Error("The reference data was damaged while it was copied. Is the phone full?");
  }
  new File(folder, DRAFT_NAME).rename(name);
  for (const entry of Paths.cache.list()) {
    if (UNPACKED_ASSET.test(entry.name)) entry.delete();
  }
}

export async function openReferenceDatabase() {
  const folder = new Directory(Paths.cache, "reference");
  // The content hash in the name makes an update install its own copy.
  const name = `reference-${Asset.fromModule(bundledDatabase).hash}.db`;
  if (!new File(folder, name).exists) await install(folder, name);
  return openDatabaseAsync(name, {}, folder.uri);
}

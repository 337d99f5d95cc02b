// Opens the bundled reference database in a browser, in the memory of SQLite's worker.
// It takes none of the six files that the logbook's storage has, and leaves no old copy behind.
import { Asset } from "expo-asset";
import { deserializeDatabaseAsync } from "expo-sqlite";

import bundledDatabase from "../../assets/reference/reference.db";

export async function openReferenceDatabase() {
  const response = await fetch(Asset.fromModule(bundledDatabase).uri);
  if (!response.ok) throw new Error(`The reference data could not be loaded (${response.status}).`);
  // A blob is gathered off the main thread, where reading the body directly is a long task.
  const blob = await response.blob();
  return deserializeDatabaseAsync(new Uint8Array(await blob.arrayBuffer()));
}

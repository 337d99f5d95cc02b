// The phone's storage: real SQLite and real files in a temporary folder, and AsyncStorage.
import * as files from "node:fs";
import { basename, dirname, join } from "node:path";
import { openNodeDatabase } from "../../../scripts/support/nodeDatabase.js";
import { ensureReferenceFile } from "../../../scripts/support/openReference.js";
import { mapValues } from "./fakeProcess.js";

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }
  get name() {
    return basename(this.uri);
  }
  get exists() {
    return files.existsSync(this.uri);
  }
  delete() {
    files.rmSync(this.uri, { recursive: true });
  }
}

class File extends Entry {
  get size() {
    return files.statSync(this.uri).size;
  }
  create = () => files.writeFileSync(this.uri, "", { flag: "wx" });
  write = (text) => files.writeFileSync(this.uri, text);
  bytes = async () => new Uint8Array(files.readFileSync(this.uri));
  rename(name) {
    const renamed = join(dirname(this.uri), name);
    files.renameSync(this.uri, renamed);
    this.uri = renamed;
  }
}

class Directory extends Entry {
  create = () => files.mkdirSync(this.uri);
  list = () => files.readdirSync(this.uri).map((name) => new Entry(this, name));
}

export function fakeStorage(phone, run) {
  const cache = new Directory(phone.folder, "cache");
  const databaseFolder = join(phone.folder, "SQLite");
  for (const folder of [cache.uri, databaseFolder]) files.mkdirSync(folder, { recursive: true });
  const items = phone.storedItems;

  function openDatabaseAsync(name, _options, folder = databaseFolder) {
    const database = openNodeDatabase(name === ":memory:" ? name : join(folder, name));
    // Closing rolls an open transaction back, as the death of a process does.
    run.atExit(database.closeAsync);
    return mapValues(database, run.native);
  }

  return {
    "expo-sqlite": mapValues(
      {
        openDatabaseAsync,
        importDatabaseFromAssetAsync: (name, _source, folder) =>
          files.copyFileSync(ensureReferenceFile(), join(folder, name)),
      },
      run.native,
    ),
    "expo-file-system": { Directory, File, Paths: { cache } },
    "@react-native-async-storage/async-storage": mapValues(
      {
        getItem: (key) => items.get(key) ?? null,
        setItem: (key, text) => void items.set(key, text),
        removeItem: (key) => void items.delete(key),
        getAllKeys: () => [...items.keys()],
        multiGet: (keys) => keys.map((key) => [key, items.get(key) ?? null]),
      },
      run.native,
    ),
  };
}

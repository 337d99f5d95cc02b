// The logbook's database. It lives in expo-sqlite's own folder, which the phone backs up.
export {
  openMemoryDatabase as openThrowawayDatabase,
  openStoredDatabase as openLogbookDatabase,
} from "./logbookFiles.js";

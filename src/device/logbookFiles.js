// Opens the logbook's SQLite databases, in the same way on a phone and in a browser.
import { openDatabaseAsync } from "expo-sqlite";
import { unreadableLogbook } from "../logbook/logbookError.js";

const connect = (name) =>
  // A connection of its own, because a shared ":memory:" one would carry spots from demo to demo.
  openDatabaseAsync(name, { useNewConnection: true }).catch((error) => {
    throw unreadableLogbook(error);
  });

export const openStoredDatabase = () => connect("logbook.db");

export const openMemoryDatabase = () => connect(":memory:");

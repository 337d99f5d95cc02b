// The part of expo-sqlite's async interface that the app uses, on better-sqlite3.
import Database from "better-sqlite3";

export function openNodeDatabase(path = ":memory:", options = {}) {
  const connection = new Database(path, options);
  const call =
    (action) =>
    async (sql, parameters = []) => {
      try {
        return action(sql, parameters);
      } catch (error) {
        // The addon's errors come from another realm, where jest does not see them as errors.
        throw new Error(error.message, { cause: error });
      }
    };

  return {
    execAsync: call((sql) => void connection.exec(sql)),
    runAsync: call((sql, parameters) => {
      const { changes, lastInsertRowid } = connection.prepare(sql).run(parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    }),
    getAllAsync: call((sql, parameters) => connection.prepare(sql).all(parameters)),
    getFirstAsync: call((sql, parameters) => connection.prepare(sql).get(parameters) ?? null),
    closeAsync: call(() => void connection.close()),
  };
}

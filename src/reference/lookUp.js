// Look-ups by key: many keys to a query, and each key asked for once.

const KEYS_PER_QUERY = 500;
// A long day at a hub meets a few thousand callsigns. The limit keeps memory flat beyond that.
const REMEMBERED_KEYS = 4000;

/** Runs `sql` for all the keys. Its one `?` stands for the list of them. */
export async function selectByKeys(database, sql, keys) {
  const rows = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_QUERY) {
    const some = keys.slice(start, start + KEYS_PER_QUERY);
    const marks = some.map(() => "?").join();
    rows.push(...(await database.getAllAsync(sql.replace("?", marks), some)));
  }
  return rows;
}

/**
 * Wraps `read(keys)`, which resolves to a Map, so that it sees only keys not asked for before.
 * A miss is remembered too, and a failure is not.
 */
export function remembered(read) {
  const answers = new Map();

  return async (keys) => {
    const wanted = [...new Set(keys)].filter((key) => typeof key === "string");
    if (answers.size > REMEMBERED_KEYS) answers.clear();

    const unseen = wanted.filter((key) => !answers.has(key));
    if (unseen.length > 0) {
      const batch = read(unseen).catch((error) => {
        unseen.forEach((key) => answers.delete(key));
        throw error;
      });
      unseen.forEach((key) => answers.set(key, batch));
    }

    const batches = wanted.map((key) => answers.get(key));
    const results = new Map(
      await Promise.all([...new Set(batches)].map(async (batch) => [batch, await batch])),
    );
    const found = new Map();
    wanted.forEach((key, index) => {
      const value = results.get(batches[index]).get(key);
      if (value !== undefined) found.set(key, value);
    });
    return found;
  };
}

/** Runs `load` on first use and keeps its answer. After a failure, the next use tries again. */
export function lazily(load) {
  let pending = null;
  return () =>
    (pending ??= load().catch((error) => {
      pending = null;
      throw error;
    }));
}

// The files that SQLite keeps in the browser. They can be reached once the app has closed.

const SQLITE_MAGIC = "SQLite format 3";
const USER_VERSION_OFFSET = 60;

// It runs in the page.
async function visitFiles(edit) {
  const contents = [];
  async function visit(folder) {
    for await (const entry of folder.values()) {
      if (entry.kind === "directory") {
        await visit(entry);
        continue;
      }
      if (edit?.index === contents.length) {
        const writer = await entry.createWritable({ keepExistingData: true });
        await writer.write({
          type: "write",
          position: edit.position,
          data: Uint8Array.from(edit.bytes),
        });
        await writer.close();
      }
      contents.push([...new Uint8Array(await (await entry.getFile()).arrayBuffer())]);
    }
  }
  await visit(await navigator.storage.getDirectory());
  return contents;
}

/** Leaves the app for another page of its origin, and gives every stored file's bytes. */
export async function closeAndReadFiles(page) {
  const blank = new URL("/blank", page.url()).href;
  await page.route(blank, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(blank);
  return (await page.evaluate(visitFiles)).map((bytes) => Buffer.from(bytes));
}

async function overwriteLogbook(page, offset, bytes) {
  const files = await closeAndReadFiles(page);
  const index = files.findIndex((file) => file.includes(SQLITE_MAGIC));
  const position = files[index].indexOf(SQLITE_MAGIC) + offset;
  await page.evaluate(visitFiles, { index, position, bytes });
}

export const makeLogbookNewer = (page) =>
  overwriteLogbook(page, USER_VERSION_OFFSET, [0, 0, 0, 99]);

export const damageLogbook = (page) => overwriteLogbook(page, 0, [0, 0, 0, 0]);

import { once } from "node:events";
import { createServer } from "node:http";
import { createFeedForwarder } from "../../scripts/support/feedForwarder.js";
import { recordAt } from "../support/feedRecords.js";
import { startStandIn } from "../support/standIn.js";

const QUERY = "/v2/point/51.48/-0.3/15";
const LEFT_TO_METRO = 418;

let standIn;
let devServer;
let warnings;

const ask = (path, options) =>
  fetch(`http://127.0.0.1:${devServer.address().port}${path}`, options);

beforeEach(async () => {
  standIn = await startStandIn();
  warnings = [];
  const forward = createFeedForwarder({
    baseUrl: `${standIn.url}/`,
    userAgent: "LivePlaneSpotting/1.2.3",
    warn: (warning) => warnings.push(warning),
  });
  devServer = createServer((request, response) =>
    forward(request, response, () => response.writeHead(LEFT_TO_METRO).end()),
  );
  await once(devServer.listen(0, "127.0.0.1"), "listening");
});

afterEach(async () => {
  devServer.close();
  devServer.closeAllConnections();
  await standIn.close();
});

test("a point query goes out under the app's name, with none of the browser's headers", async () => {
  standIn.answer([recordAt()]);
  const headers = Object.fromEntries(
    ["Cookie", "Authorization", "Referer", "Accept-Language", "User-Agent"].map((name) => [
      name,
      "from-the-browser",
    ]),
  );
  const answer = await ask(QUERY, { headers });
  expect((await answer.json()).ac).toEqual([recordAt()]);
  expect(standIn.requests).toMatchObject([
    { path: QUERY, headers: { "user-agent": "LivePlaneSpotting/1.2.3" } },
  ]);
  expect(Object.values(standIn.requests[0].headers)).not.toContain("from-the-browser");
});

test.each([
  ["GET", "/index.bundle"],
  ["GET", "/v2/mil"],
  ["GET", "/v2/point/51.478/-0.3/15"],
  ["GET", `${QUERY}?key=1`],
  ["GET", `${QUERY}/more`],
  ["POST", QUERY],
])("%s %s is not forwarded", async (method, path) => {
  expect((await ask(path, { method })).status).toBe(LEFT_TO_METRO);
  expect(standIn.requests).toEqual([]);
});

test("a refusal keeps its status, and its page comes back as plain text", async () => {
  standIn.fail(429);
  const answer = await ask(QUERY);
  expect(answer.status).toBe(429);
  expect(answer.headers.get("content-type")).toMatch("text/plain");
});

test("a feed that cannot be reached is a 502, and a line in the terminal", async () => {
  standIn.fail("reset");
  expect((await ask(QUERY)).status).toBe(502);
  expect(warnings).toEqual([expect.stringContaining("ECONNRESET")]);
});

test("an answer that breaks off does so for the page too, and the next query works", async () => {
  standIn.fail("dropped");
  await expect(ask(QUERY).then((answer) => answer.text())).rejects.toThrow();
  standIn.answer([]);
  expect((await ask(QUERY)).status).toBe(200);
});

// A stand-in for the feed: real HTTP on loopback. It can also serve the web build on that origin.
import { once } from "node:events";
import { createReadStream, existsSync, statSync } from "node:fs";
import { createServer } from "node:http";
import { extname, join, normalize } from "node:path";
import { gzipSync } from "node:zlib";
import { FEED_BODY_LIMIT_BYTES, NAUTICAL_MILE_KM } from "../../src/config.js";
import { groundDistanceKm } from "../../src/sky/geometry.js";

const POINT_PREFIX = "/v2/point/";
const TRICKLE_MS = 200;
const JSON_TYPE = { "Content-Type": "application/json" };
const HTML_TYPE = { "Content-Type": "text/html" };
const FILE_TYPES = {
  ".css": "text/css",
  ".html": "text/html",
  ".js": "text/javascript",
  ".png": "image/png",
  ".wasm": "application/wasm",
};
const HALF_AN_ANSWER = '{"ac":[{"hex":"4ca7b5","lat":51.4';

const replyWith =
  (status, body = "", headers = JSON_TYPE) =>
  (response) =>
    response.writeHead(status, headers).end(body);
// Valid, so that only its size can be the reason for a refusal.
const oversizedBody = () => `{"ac":[],"msg":"${"x".repeat(FEED_BODY_LIMIT_BYTES)}"}`;

const FAILURES = {
  timeout: () => {},
  trickle(response) {
    response.writeHead(200, JSON_TYPE);
    const drip = setInterval(() => response.write(" "), TRICKLE_MS);
    response.on("close", () => clearInterval(drip));
  },
  reset: (response) => response.socket.resetAndDestroy(),
  dropped(response) {
    response.writeHead(200, { ...JSON_TYPE, "Content-Length": 5000 });
    response.write(HALF_AN_ANSWER, () => response.destroy());
  },
  403: replyWith(403, "Send a User-Agent with contact details."),
  420: replyWith(420),
  429: replyWith(429, "<html><h1>429 Too Many Requests</h1></html>", HTML_TYPE),
  500: replyWith(500, "Internal Server Error"),
  503: replyWith(503),
  empty: replyWith(200),
  cutShort: replyWith(200, HALF_AN_ANSWER),
  notJson: replyWith(200, "<html>Sign in to use this network</html>", HTML_TYPE),
  noList: replyWith(200, '{"msg":"No error","total":0}'),
  oversized: (response) => replyWith(200, oversizedBody())(response),
  oversizedZipped: (response) =>
    replyWith(200, gzipSync(oversizedBody()), { ...JSON_TYPE, "Content-Encoding": "gzip" })(
      response,
    ),
};

// A record with no readable position is passed on, so that tests can send malformed ones.
const isWithin = (query) => (record) =>
  !(record && groundDistanceKm(query, record) > query.radiusNm * NAUTICAL_MILE_KM);

function serveFile(folder, path, response) {
  const file = join(folder, normalize(path === "/" ? "/index.html" : decodeURIComponent(path)));
  if (!existsSync(file) || !statSync(file).isFile()) return response.writeHead(404).end();
  response.writeHead(200, {
    "Content-Type": FILE_TYPES[extname(file)] ?? "application/octet-stream",
  });
  return createReadStream(file).pipe(response);
}

/** It starts with an empty sky. `folder` holds the files to serve, if any. */
export async function startStandIn({ folder } = {}) {
  const requests = [];
  let reply;

  /**
   * Answers with these records, cut to the radius. `records` may be a function of the request,
   * which may be async to hold the answer back. `now` is the feed's clock, left out by default
   * because a test's clock need not be the real one.
   */
  function answer(records, { now } = {}) {
    reply = async (response, query) => {
      const all = typeof records === "function" ? await records(query) : records;
      const ac = all.filter(isWithin(query));
      const body = { ac, msg: "No error", now: now?.(), total: ac.length };
      replyWith(200, JSON.stringify(body))(response);
    };
  }
  answer([]);

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    if (folder && !pathname.startsWith(POINT_PREFIX)) return serveFile(folder, pathname, response);
    const [lat, lon, radiusNm] = pathname.slice(POINT_PREFIX.length).split("/").map(Number);
    const query = { path: request.url, headers: request.headers, lat, lon, radiusNm };
    requests.push(query);
    return reply(response, query);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Every query so far: `{ path, headers, lat, lon, radiusNm }`. */
    requests,
    answer,
    /** Answers with the aircraft of a recorded body, cut to the radius. */
    answerRecorded: (body) => answer(JSON.parse(body).ac),
    /** Fails every request in one of the ways in FAILURES, until the next `answer`. */
    fail(kind) {
      if (!FAILURES[kind]) throw new Error(`The stand-in has no failure called ${kind}.`);
      reply = FAILURES[kind];
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

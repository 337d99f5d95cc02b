// Jest's global set-up: one build before the workers start, and never a download.
const { execFileSync } = require("node:child_process");

module.exports = async () => {
  execFileSync(process.execPath, [require.resolve("../../scripts/reference.js"), "--test-run"], {
    stdio: "inherit",
  });
};

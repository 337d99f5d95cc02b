// The project's folder. CommonJS, because jest has no import.meta.
module.exports = require("node:path").resolve(__dirname, "../..");

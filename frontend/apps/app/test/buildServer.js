// Even from source, the server starts its photo process from the built file.
const { execFileSync } = require("node:child_process")

module.exports = function buildServer() {
  execFileSync(process.execPath, [
    require.resolve("../../../../scripts/cli.js"),
    "--help",
  ])
}

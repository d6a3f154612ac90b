// The API on this machine's LAN address, and Expo's dev server pointed at it.
import { spawn } from "node:child_process"
import os from "node:os"
import path from "node:path"
import { APP_DIR, buildApp, EXPO_ENV } from "./lib/build-app.js"
import { buildServer, SERVER_BUNDLE } from "./lib/build-server.js"
import { install } from "./lib/install.js"
import { readSetting } from "./lib/settings.js"
import { fail, ROOT } from "./lib/shell.js"

const lan = Object.values(os.networkInterfaces())
  .flat()
  .find(network => network?.family === "IPv4" && !network.internal)
const host =
  process.argv[2] ??
  lan?.address ??
  fail("No LAN address was found. Name one: npm run phone -- ADDRESS")
const url = `http://${host}:${readSetting("PORT") ?? 3000}`

install()
await buildServer()
// A link in mail opens the web app, which hands over to the phone app.
await buildApp("web")

const children = [
  spawn(process.execPath, [SERVER_BUNDLE, "start"], {
    cwd: ROOT,
    env: { LOG_LEVEL: "warn", ...process.env, HOST: host, PUBLIC_URL: url },
    stdio: ["ignore", "inherit", "inherit"],
  }),
  // Not through npm, whose shell would keep a signal from reaching Expo.
  spawn(path.join(ROOT, "node_modules/.bin/expo"), ["start", "--dev-client"], {
    cwd: APP_DIR,
    env: {
      ...process.env,
      ...EXPO_ENV,
      EXPO_PUBLIC_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: "inherit",
  }),
]

/** @returns {void} */
function stopBoth() {
  for (const child of children) child.kill()
}

process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth)
for (const child of children) {
  child.on("exit", code => {
    process.exitCode ||= code ?? 0
    stopBoth()
  })
}

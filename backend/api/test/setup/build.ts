export { buildServer as default } from "../../../../scripts/lib/build-server.js"

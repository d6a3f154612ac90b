import { execFileSync } from "node:child_process"
import path from "node:path"

/** Reaches this machine's loopback, but the server takes it for another host. */
export const REMOTE_HOST = "0.0.0.0"

/** Writes a self-signed certificate for `REMOTE_HOST`, and gives the two files' paths. */
export function createCertificate(
  folder: string,
  owner?: { uid: number; gid: number }
) {
  const key = path.join(folder, "server.key")
  const cert = path.join(folder, "server.crt")
  execFileSync(
    "openssl",
    [
      ..."req -x509 -newkey rsa:2048 -nodes -subj /CN=test".split(" "),
      ...["-addext", `subjectAltName=IP:${REMOTE_HOST}`],
      ...["-keyout", key, "-out", cert],
    ],
    { stdio: "ignore", cwd: folder, ...owner }
  )
  return { key, cert }
}

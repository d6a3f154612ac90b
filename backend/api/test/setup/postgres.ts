import { startCluster } from "../cluster"

export default async function setUp(project) {
  if (process.env.TEST_DATABASE_URL) {
    project.provide("env", { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL })
    return
  }
  const cluster = await startCluster()
  project.provide("env", { TEST_DATABASE_URL: cluster.url })
  return cluster.remove
}

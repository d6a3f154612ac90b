/** The text of every function and trigger in a database. */
export async function readCatalog(db) {
  const read = async text =>
    (await db.query(text, [])).map(row => row.text).sort()
  return {
    functions: await read(
      "select pg_get_functiondef(oid) as text from pg_proc where pronamespace = 'public'::regnamespace"
    ),
    triggers: await read(
      "select pg_get_triggerdef(oid) || tgenabled::text as text from pg_trigger where not tgisinternal"
    ),
  }
}

import { ruleAgainst } from "./answers"

/** Writes as the operator does, in SQL. Each gives the rule that refused it, or "accepted". */
export function rawSql(api) {
  const rule = (text, ...params) => ruleAgainst(api, text, ...params)

  function insert(table, row) {
    const columns = Object.keys(row)
    const slots = columns.map((_, index) => `$${index + 1}`)
    return rule(
      `insert into ${table} (${columns}) values (${slots})`,
      ...Object.values(row)
    )
  }

  const insertMeeting = (receiver, helper, more) =>
    insert("meetings", {
      receiver_id: receiver.id,
      helper_id: helper.id,
      mode: "online",
      ...more,
    })
  const change = (table, { id }, assignment) =>
    rule(`update ${table} set ${assignment} where id = $1`, id)

  return { rule, insert, insertMeeting, change }
}

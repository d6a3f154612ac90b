import { type Placeholder, sql, type SQL } from "drizzle-orm"

/** A condition on `users`. Only `addresses` is indexed, and it holds further addresses too. */
export function signsInWith(email: Placeholder): SQL {
  return sql`(users.id = (select user_id from addresses where email = ${email}) and users.email = ${email})`
}

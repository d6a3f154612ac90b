import type {
  ParsedInput,
  RouteName,
  RouteResult,
  ROUTES,
} from "@skilled-people/shared"
import type { Connection } from "../db/database"
import type { Services } from "../services"

export type Viewer = { id: string; sessionId: string; hasProfile: boolean }

export type Authenticate = (
  db: Connection,
  token: string | undefined
) => Promise<Viewer>

type Answer<Name extends RouteName> = [RouteResult<Name>] extends [never]
  ? Response
  : RouteResult<Name>

type Handler<Name extends RouteName, Caller = object> = (
  services: Services,
  call: ParsedInput<Name> & Caller & { request: Request }
) => Promise<Answer<Name>>

/** `withToken` skips the session's look-up, for a read that does it in its own query. */
type HandlerOf<Name extends RouteName> = (typeof ROUTES)[Name] extends {
  public: true
}
  ? Handler<Name>
  : | Handler<Name, { viewer: Viewer }>
    | { withToken: Handler<Name, { token: string }> }

/** Answers a part of the contract. */
export type Router<Routes> = {
  /** The routes' heading in the OpenAPI document. */
  tag: string
  /** Runs before the input of each public route is checked. */
  guardPublic?: (services: Services, request: Request) => Promise<void>
  handlers: { [Name in keyof Routes & RouteName]: HandlerOf<Name> }
}

/** A router with its types erased, which its routes' schemas then stand in for. */
export type AnyRouter = Omit<Router<unknown>, "handlers"> & {
  handlers: Partial<Record<RouteName, AnyHandler | { withToken: AnyHandler }>>
}

type AnyHandler = (services: Services, call: never) => Promise<unknown>

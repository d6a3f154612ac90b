import type { NavigatorScreenParams } from "@react-navigation/native"
import type { ScreenEntry, STACK_SCREENS, TAB_SCREENS } from "./screens"

/** Each screen's props state its params: plain strings, since a browser keeps them in the address. */
type ParamsOf<Screens extends Record<string, ScreenEntry>> = {
  [Name in keyof Screens]: Parameters<Screens[Name]["component"]> extends [
    { route: infer Route extends { params?: object } },
  ]
    ? Route["params"]
    : undefined
}

export type TabRoutes = ParamsOf<typeof TAB_SCREENS>

export type Routes = ParamsOf<typeof STACK_SCREENS> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type every `navigate`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends Routes {}
  }
}

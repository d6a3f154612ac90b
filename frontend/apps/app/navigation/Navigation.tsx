import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { clearInitialURL } from "expo-linking"
import { useAtomValue } from "jotai"
import { useEffect, useState, type ReactElement } from "react"
import { pendingPathAtom, setPendingPath } from "@/lib/links/pendingPath"
import { usePalette } from "@/lib/palette"
import { FIRST_SCREEN, linkingFor, stateFromPath } from "./linking"
import { MemberServices } from "./MemberServices"
import { RootStack } from "./RootStack"
import type { Routes } from "./routes"
import type { AuthStage } from "./screens"

type NavigationProps = { stage: AuthStage; fromLaunch: boolean }

export function Navigation({
  stage,
  fromLaunch,
}: NavigationProps): ReactElement {
  const container = useNavigationContainerRef<Routes>()
  const [ready, setReady] = useState(false)
  const pendingPath = useAtomValue(pendingPathAtom)
  const palette = usePalette()

  // Android keeps the last link for as long as the process lives, which may outlast the app's window.
  useEffect(() => clearInitialURL, [])

  useEffect(() => {
    if (!ready || pendingPath === null) return
    const state = stateFromPath(pendingPath, stage)
    if (state === null) return
    setPendingPath(null)
    if (state) container.resetRoot(state)
  }, [container, ready, stage, pendingPath])

  return (
    <NavigationContainer
      ref={container}
      linking={linkingFor(stage, !fromLaunch && !ready)}
      // The link that launched the app belongs to the session it launched in.
      initialState={
        fromLaunch ? undefined : { routes: [{ name: FIRST_SCREEN[stage] }] }
      }
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: palette.page },
      }}
    >
      <RootStack stage={stage} />
      {stage === "member" && (
        <MemberServices currentRoute={() => container.getCurrentRoute()} />
      )}
    </NavigationContainer>
  )
}

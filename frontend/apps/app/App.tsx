import "./global.css"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import * as SystemUI from "expo-system-ui"
import { useAtom } from "jotai"
import { useEffect, type ReactElement } from "react"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { PlatformProviders } from "@/components/layout/PlatformProviders"
import { Toast } from "@/components/layout/Toast"
import { useConnectionWatch } from "@/lib/api/connection"
import { useOwedSignOuts } from "@/lib/auth/owedSignOuts"
import { restorePendingPath } from "@/lib/links/pendingPath"
import { PaletteContext, useThemePalette } from "@/lib/palette"
import { FONTS } from "@/lib/platform/fonts"
import { restoreSession } from "@/lib/session/lifecycle"
import { signInStateAtom } from "@/lib/session/state"
import { SessionRoot } from "@/navigation/SessionRoot"

void SplashScreen.preventAutoHideAsync()

export function App(): ReactElement {
  const palette = useThemePalette()
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const [signInState, setSignInState] = useAtom(signInStateAtom)
  const ready = signInState !== null && (fontsLoaded || fontError !== null)
  useConnectionWatch()
  useOwedSignOuts()

  useEffect(() => {
    void restorePendingPath().then(restoreSession)
    // Android may open the app again in the same process, which is a new launch.
    return () => setSignInState(null)
  }, [setSignInState])

  useEffect(() => {
    if (ready) SplashScreen.hide()
  }, [ready])

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(palette.page)
  }, [palette.page])

  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider>
        <PlatformProviders>
          <View role="main" className="flex-1 bg-page">
            {ready && (
              <SessionRoot
                key={signInState.session?.storageId}
                {...signInState}
              />
            )}
            <Toast />
          </View>
        </PlatformProviders>
        <StatusBar />
      </SafeAreaProvider>
    </PaletteContext>
  )
}

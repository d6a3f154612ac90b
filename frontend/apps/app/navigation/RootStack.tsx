import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"
import { ScreenFrame, STACK_OPTIONS } from "./ScreenFrame"
import { STACK_SCREENS, type AuthStage } from "./screens"
import { Tabs } from "./Tabs"

const Stack = createNativeStackNavigator()

/** A tablet shows one centred column. */
const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const

/** Opening another person or meeting adds a screen; it does not reuse the top one. */
function byParams({ params }: { params?: object }): string | undefined {
  return params && JSON.stringify(params)
}

type RootStackProps = { stage: AuthStage }

export function RootStack({ stage }: RootStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        contentStyle: COLUMN,
        ...STACK_OPTIONS,
      }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      {stage === "member" && <Stack.Screen name="Tabs" component={Tabs} />}
      {Object.entries(STACK_SCREENS)
        .filter(([, screen]) => [stage, "any"].includes(screen.stage))
        .map(([name, { component }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            getId={byParams}
          />
        ))}
    </Stack.Navigator>
  )
}

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ComponentType, ReactElement } from "react"
import { Platform } from "react-native"
import { ScreenFrame } from "./ScreenFrame"
import { TAB_SCREENS } from "./screens"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator()

// A browser still draws it last. In front, the Tab key need not cross an endless list to reach it.
const tabBarPosition = Platform.OS === "web" ? "top" : "bottom"

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={props => <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, { component }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Tab.Navigator>
  )
}

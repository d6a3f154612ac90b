import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { Platform } from "react-native"
import { FeedScreen } from "@/screens/FeedScreen"
import { MeetingsScreen } from "@/screens/MeetingsScreen"
import { ProfileScreen } from "@/screens/ProfileScreen"
import { SearchScreen } from "@/screens/SearchScreen"
import type { TabRoutes } from "./routes"
import { ScreenFrame } from "./ScreenFrame"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabRoutes>()

// A browser still draws it last. In front, the Tab key need not cross an endless list to reach it.
const tabBarPosition = Platform.OS === "web" ? "top" : "bottom"

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Meetings" component={MeetingsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  )
}

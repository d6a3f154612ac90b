import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { CrashGuard } from "./CrashGuard"

test("a screen that crashes offers a retry", async () => {
  jest.spyOn(console, "error").mockImplementation()
  const Stack = createNativeStackNavigator()
  let broken = true
  function Fragile() {
    if (broken) throw new Error("Broken")
    return <Text>Mended</Text>
  }

  render(
    <NavigationContainer>
      <Stack.Navigator
        screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      >
        <Stack.Screen name="Fragile" component={Fragile} />
      </Stack.Navigator>
    </NavigationContainer>
  )
  const retry = await screen.findByRole("button", { name: "Try again" })
  broken = false
  fireEvent.press(retry)
  expect(screen.getByText("Mended")).toBeOnTheScreen()
})

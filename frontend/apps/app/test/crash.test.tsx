import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { NoteComposer } from "@/components/notes/NoteComposer"
import { CrashGuard } from "@/components/states/CrashGuard"

test("a screen that crashes offers a retry, and keeps its draft", async () => {
  jest.spyOn(console, "error").mockImplementation()
  const Stack = createNativeStackNavigator()
  const client = new QueryClient()
  const app = (skills: unknown) => (
    <QueryClientProvider client={client}>
      <NavigationContainer>
        <Stack.Navigator
          screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        >
          <Stack.Screen name="Composer">
            {() => (
              <NoteComposer
                target={{ meeting_id: "a meeting" }}
                person={{ id: "", name: "Maya", photo_url: null }}
                skills={skills as string[]}
                onClose={() => {}}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  )

  render(app([]))
  fireEvent.changeText(await screen.findByLabelText("Your note"), "Thank you f")
  screen.rerender(app({ not: "a list" }))
  const retry = await screen.findByRole("button", { name: "Try again" })

  screen.rerender(app([]))
  fireEvent.press(retry)
  expect(await screen.findByLabelText("Your note")).toHaveDisplayValue(
    "Thank you f"
  )
})

import { QueryClientProvider } from "@tanstack/react-query"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { MessageBox } from "@/components/chat/MessageBox"
import { MessageList } from "@/components/chat/MessageList"
import { call } from "@/lib/api/client"
import { createQueryClient } from "@/lib/cache/queryClient"
import { connectChat } from "@/lib/chat/socketChat"
import { loadDrafts } from "@/lib/session/drafts"
import { MeContext } from "@/lib/users/me"
import { createLocalChat } from "./localChat"

jest.mock("@/lib/chat/socketChat", () => ({ connectChat: jest.fn() }))
jest.mock("@/lib/api/client", () => ({
  ...jest.requireActual("@/lib/api/client"),
  call: jest.fn(),
}))
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }))

function showThread() {
  render(
    <QueryClientProvider client={createQueryClient()}>
      <MeContext value={{ id: "me" } as never}>
        <MessageList threadId="thread" otherName="Maya" />
        <MessageBox threadId="thread" otherName="Maya" />
      </MeContext>
    </QueryClientProvider>
  )
  return screen.findByText("line 1")
}

async function openThread() {
  const chat = createLocalChat("me")
  chat.store("maya", "line 1")
  jest.mocked(connectChat).mockImplementation(chat.connect)
  jest.mocked(call).mockImplementation(async () => ({
    items: [...chat.stored].reverse(),
    next: null,
  }))
  await loadDrafts(null)
  await showThread()
  return chat
}

async function send() {
  const button = await screen.findByRole("button", {
    name: "Send message",
    busy: false,
  })
  await act(async () => fireEvent.press(button))
}

test("messages sent during a drop appear once, in order", async () => {
  const chat = await openThread()
  act(chat.drop)
  expect(screen.getByText("Reconnecting")).toBeOnTheScreen()
  chat.store("maya", "line 2")
  chat.store("maya", "line 3")
  act(() => {
    chat.restore()
    chat.store("maya", "line 4")
  })

  await screen.findByText("line 4")
  expect(
    screen.getAllByText(/^line/).map(line => line.props.children[0])
  ).toEqual(["line 1", "line 2", "line 3", "line 4"])
  expect(screen.queryByText("Reconnecting")).toBeNull()
})

test("a message whose echo is lost stays typed, and is not doubled when the thread is opened again", async () => {
  const chat = await openThread()
  fireEvent.changeText(screen.getByLabelText("Message"), "line 2")
  chat.goQuiet()
  await send()
  act(chat.drop)
  await screen.findByText(/may not have arrived/)
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("line 2")

  screen.unmount()
  chat.restore()
  await showThread()
  await send()
  await screen.findByDisplayValue("")
  expect(chat.stored.map(message => message.text)).toEqual(["line 1", "line 2"])
})

test("a connection that has gone quiet is replaced", async () => {
  const chat = await openThread()
  fireEvent.changeText(screen.getByLabelText("Message"), "line 2")
  chat.goQuiet()
  jest.useFakeTimers()
  await send()
  await act(() => jest.advanceTimersByTimeAsync(11_000))
  jest.useRealTimers()

  await screen.findByText(/may not have arrived/)
  chat.store("maya", "line 3")
  expect(await screen.findByText("line 3")).toBeOnTheScreen()
})

test("a message that is too long is kept, with the reason", async () => {
  const chat = await openThread()
  fireEvent.changeText(screen.getByLabelText("Message"), "x".repeat(2001))
  await send()
  await screen.findByText("Use at most 2000 characters.")
  expect(screen.getByLabelText("Message").props.value).toHaveLength(2001)
  expect(chat.stored).toHaveLength(1)
})

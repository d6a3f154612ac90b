import { QueryClientProvider } from "@tanstack/react-query"
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native"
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

const onSeen = jest.fn()

function showThread() {
  render(
    <QueryClientProvider client={createQueryClient()}>
      <MeContext value={{ id: "me" } as never}>
        <MessageList
          threadId="thread"
          otherName="Maya"
          seen={1}
          onSeen={onSeen}
        />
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
  // The list is inverted.
  expect(
    screen
      .getAllByText(/^line/)
      .map(line => line.props.children[0])
      .reverse()
  ).toEqual(["line 1", "line 2", "line 3", "line 4"])
  expect(screen.queryByText("Reconnecting")).toBeNull()
})

test("a message whose echo is lost stays typed, until the reopened thread shows it", async () => {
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
  await screen.findByDisplayValue("")
  expect(chat.stored.map(message => message.text)).toEqual(["line 1", "line 2"])
})

test("a message that arrives below the fold is offered, and not seen until it is reached", async () => {
  const chat = await openThread()
  const scrollTo = (y: number) =>
    fireEvent.scroll(screen.getByLabelText("Messages"), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 400 },
      },
    })
  scrollTo(300)
  act(() => chat.store("maya", "line 2"))
  await screen.findByText("New messages")
  expect(onSeen).toHaveBeenLastCalledWith(1)

  scrollTo(0)
  expect(onSeen).toHaveBeenLastCalledWith(2)
  expect(screen.queryByText("New messages")).toBeNull()
})

test("a connection that has gone quiet is replaced, and shows that the message arrived", async () => {
  const chat = await openThread()
  fireEvent.changeText(screen.getByLabelText("Message"), "line 2")
  chat.goQuiet()
  jest.useFakeTimers()
  await send()
  await act(() => jest.advanceTimersByTimeAsync(11_000))
  jest.useRealTimers()

  await screen.findByDisplayValue("")
  await waitFor(() =>
    expect(screen.queryByText(/may not have arrived/)).toBeNull()
  )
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

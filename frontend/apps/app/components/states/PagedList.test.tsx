import { render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { PagedList } from "./PagedList"

jest.mock("@react-navigation/native", () => ({ useScrollToTop: jest.fn() }))

function listOf(items: string[]) {
  return (
    <PagedList
      list={{
        items,
        error: null,
        hasMore: false,
        loadMore: jest.fn(),
        dropLaterPages: jest.fn(),
        refresh: jest.fn(),
      }}
      keyOf={item => item}
      row={item => <Text>{item}</Text>}
      empty={null}
    />
  )
}

test("a row may report its size after a refresh has shortened the list", async () => {
  render(listOf(["first", "second"]))
  let row = await screen.findByText("second")
  while (row.parent && !row.props.onLayout) row = row.parent
  const { onLayout } = row.props

  screen.rerender(listOf(["first"]))
  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 40 } } })
  ).not.toThrow()
})

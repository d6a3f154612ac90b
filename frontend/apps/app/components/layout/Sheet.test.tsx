import { render } from "@testing-library/react-native"
import { BackHandler, Text } from "react-native"
import { Sheet } from "./Sheet"

test("the back button closes a sheet, and only while it is open", () => {
  const remove = jest.fn()
  const listen = jest
    .spyOn(BackHandler, "addEventListener")
    .mockReturnValue({ remove })
  const onClose = jest.fn()
  const { unmount } = render(
    <Sheet label="Options" onClose={onClose}>
      <Text>Cancel meeting</Text>
    </Sheet>
  )

  const [event, pressBack] = listen.mock.lastCall ?? []
  expect(event).toBe("hardwareBackPress")
  // True keeps the press from the navigator, which would leave the screen.
  expect(pressBack?.({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true)
  expect(onClose).toHaveBeenCalledTimes(1)

  unmount()
  expect(remove).toHaveBeenCalledTimes(1)
})

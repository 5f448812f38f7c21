import { useIsFocused } from "@react-navigation/native"
import { renderHook } from "@testing-library/react-native"
import { AppState } from "react-native"
import { useViewability } from "../../../components/ads/useViewability"

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }))

beforeEach(() => {
	jest.useFakeTimers()
	useIsFocused.mockReturnValue(true)
	AppState.currentState = "active"
})
afterEach(() => jest.useRealTimers())

/** A banner of height 100, exactly half of which is in the viewport. */
function renderViewability() {
	const banner = { top: 750 }
	const options = {
		bannerRef: { current: { measureInWindow: (onMeasure) => onMeasure(0, banner.top, 390, 100) } },
		viewportRef: { current: { measureInWindow: (onMeasure) => onMeasure(0, 100, 390, 700) } },
		isEnabled: true,
		onViewed: jest.fn(),
	}
	const { rerender } = renderHook(() => useViewability(options))
	function advanceTime(durationMs) {
		rerender()
		jest.advanceTimersByTime(durationMs)
	}
	return { banner, options, advanceTime }
}

it("reports one view, after one second", () => {
	const { options, advanceTime } = renderViewability()

	advanceTime(999)
	expect(options.onViewed).not.toHaveBeenCalled()

	advanceTime(5000)
	expect(options.onViewed).toHaveBeenCalledTimes(1)
})

it.each([
	["the banner scrolls out", ({ banner }, isInterrupted) => (banner.top = isInterrupted ? 751 : 750)],
	[
		"the app leaves the foreground",
		(_fixture, isInterrupted) => (AppState.currentState = isInterrupted ? "background" : "active"),
	],
	["another screen opens", (_fixture, isInterrupted) => useIsFocused.mockReturnValue(!isInterrupted)],
	["measurement is disabled", ({ options }, isInterrupted) => (options.isEnabled = !isInterrupted)],
])("starts the second again after %s", (_title, setIsInterrupted) => {
	const fixture = renderViewability()
	fixture.advanceTime(900)
	setIsInterrupted(fixture, true)
	fixture.advanceTime(2000)
	setIsInterrupted(fixture, false)

	fixture.advanceTime(900)
	expect(fixture.options.onViewed).not.toHaveBeenCalled()

	fixture.advanceTime(200)
	expect(fixture.options.onViewed).toHaveBeenCalledTimes(1)
})

import { fireEvent, render, screen } from "@testing-library/react-native"
import { PhoneHtmlView } from "../../adapters/phone/PhoneHtmlView"

it.each(["contentProcessDidTerminate", "renderProcessGone"])(
	"replaces the web view after %s",
	(eventName) => {
		render(<PhoneHtmlView html="<p>Text</p>" title="Article" />)
		const terminatedView = screen.root

		fireEvent(terminatedView, eventName)

		expect(screen.root === terminatedView).toBe(false)
		expect(screen.root).toHaveProp("source", { html: "<p>Text</p>" })
	},
)

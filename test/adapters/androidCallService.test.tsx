import { render } from "@testing-library/react-native"
import { setImmediate } from "node:timers/promises"
import BackgroundActions from "react-native-background-actions"
import { AndroidCallService } from "../../adapters/phone/AndroidCallService"

function getTaskState() {
	const [runTask] = BackgroundActions.start.mock.lastCall
	return Promise.race([runTask().then(() => "resolved"), setImmediate("pending")])
}

it("keeps the headless task pending while it is mounted", async () => {
	render(<AndroidCallService />)

	expect(await getTaskState()).toBe("pending")
})

it("resolves a headless task that starts after it is unmounted", async () => {
	render(<AndroidCallService />).unmount()

	expect(await getTaskState()).toBe("resolved")
})

import { File } from "expo-file-system"
import { createSound } from "react-native-nitro-sound"
import { phoneAudio } from "../../adapters/phone/audio"
import { phoneDeviceFiles } from "../../adapters/phone/deviceFiles"

jest.mock("react-native-nitro-sound", () => ({ createSound: jest.fn() }))

it("deletes an unfinished recording with the uploads area", async () => {
	const startRecorder = jest.fn(async (path) => new File(`file://${path}`).create())
	createSound.mockReturnValue({ startRecorder, setSubscriptionDuration() {}, addRecordBackListener() {} })
	await phoneAudio.startRecording(jest.fn())
	const recording = new File(`file://${startRecorder.mock.lastCall[0]}`)
	expect(recording.exists).toBe(true)

	await phoneDeviceFiles.clearArea("uploads")

	expect(recording.exists).toBe(false)
})

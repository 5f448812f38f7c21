import { File } from "expo-file-system"
import { createSound } from "react-native-nitro-sound"
import { phoneAudio } from "../../adapters/phone/audio"
import { phoneDeviceFiles } from "../../adapters/phone/deviceFiles"

jest.mock("react-native-nitro-sound", () => ({
	createSound: jest.fn(),
	OutputFormatAndroidType: { AAC_ADTS: 6 },
}))

async function startRecording(fileId) {
	const startRecorder = jest.fn(async (path) => new File(`file://${path}`).write("frames"))
	createSound.mockReturnValue({ startRecorder, setSubscriptionDuration() {}, addRecordBackListener() {} })
	await phoneAudio.startRecording(fileId, jest.fn())
	return startRecorder
}

it("asks both platforms for the ADTS container", async () => {
	const startRecorder = await startRecording("adts")

	expect(startRecorder).toHaveBeenCalledWith(
		expect.stringMatching(/\.aac$/),
		expect.objectContaining({ OutputFormatAndroid: 6 }),
	)
})

it("reads a recording that was never stopped", async () => {
	await startRecording("interrupted")

	expect(await phoneAudio.readRecording("interrupted")).toMatchObject({ name: "Recording.aac", sizeBytes: 6 })
})

it("deletes an unfinished recording with the originals area", async () => {
	await startRecording("abandoned")

	await phoneDeviceFiles.clearArea("originals")

	expect(await phoneAudio.readRecording("abandoned")).toBeNull()
})

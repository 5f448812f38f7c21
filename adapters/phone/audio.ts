import { createSound, OutputFormatAndroidType, type AudioSet } from "react-native-nitro-sound"
import type { DeviceAudio } from "../audio"
import { phoneDeviceFiles, prepareDestination } from "./deviceFiles"

const PROGRESS_INTERVAL_SEC = 0.25

/** iOS chooses the container by the extension. */
const RECORDING_NAME = "Recording.aac"

/** AAC in ADTS frames, which unlike MPEG-4 need no index at the end. 60 minutes take 30 MB. */
const RECORDING_FORMAT: AudioSet = {
	OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
	AudioChannels: 1,
	AudioSamplingRate: 44_100,
	AudioEncodingBitRate: 64_000,
}

function createRecordingPath(fileId: string): string {
	const { uri } = prepareDestination({ area: "originals", id: fileId }, RECORDING_NAME)
	return decodeURIComponent(new URL(uri).pathname)
}

// A Sound holds one listener of each kind, so each recording and playback gets its own.
export const phoneAudio: DeviceAudio = {
	async startRecording(fileId, onProgress) {
		const sound = createSound()
		sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC)
		sound.addRecordBackListener(({ currentPosition }) => onProgress(currentPosition / 1000))
		await sound.startRecorder(createRecordingPath(fileId), RECORDING_FORMAT)
		return {
			stop() {
				sound.removeRecordBackListener()
				return sound.stopRecorder()
			},
		}
	},

	readRecording: (fileId) => phoneDeviceFiles.findFile({ area: "originals", id: fileId }),

	async startPlayback(uri, { onProgress, onEnd }) {
		const sound = createSound()
		sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC)
		sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / 1000))
		sound.addPlaybackEndListener(onEnd)
		await sound.startPlayer(uri)
		return {
			pause: () => sound.pausePlayer(),
			resume: () => sound.resumePlayer(),
			seekTo: (positionSec) => sound.seekToPlayer(positionSec * 1000),
			stop() {
				sound.removePlayBackListener()
				sound.removePlaybackEndListener()
				return sound.stopPlayer()
			},
		}
	},
}

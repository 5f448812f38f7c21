import { Directory, File, Paths } from "expo-file-system"
import { createSound, type AudioSet } from "react-native-nitro-sound"
import { createId } from "../../lib/createId"
import type { DeviceAudio } from "../audio"
import { RECORDING_DIRECTORY_NAME } from "./deviceFiles"

const PROGRESS_INTERVAL_SEC = 0.25

/** AAC in an MPEG-4 container on both platforms; 60 minutes take 29 MB. */
const RECORDING_FORMAT: AudioSet = {
	AudioChannels: 1,
	AudioSamplingRate: 44_100,
	AudioEncodingBitRate: 64_000,
}

/** In the library's default directory, a recording that a crash interrupts would outlast signing out. */
function createRecordingPath(): string {
	const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME)
	directory.create({ idempotent: true })
	return decodeURIComponent(new URL(new File(directory, `${createId()}.m4a`).uri).pathname)
}

// A Sound holds one listener of each kind, so each recording and playback gets its own.
export const phoneAudio: DeviceAudio = {
	async startRecording(onProgress) {
		const sound = createSound()
		sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC)
		sound.addRecordBackListener(({ currentPosition }) => onProgress(currentPosition / 1000))
		await sound.startRecorder(createRecordingPath(), RECORDING_FORMAT)
		return {
			async stop() {
				sound.removeRecordBackListener()
				const uri = await sound.stopRecorder()
				return { uri, name: "Recording.m4a", mime: "audio/mp4", sizeBytes: new File(uri).size }
			},
		}
	},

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

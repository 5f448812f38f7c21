/**
 * `recordings` and `playbacks` list what was started, each with its `status`. A test advances one by
 * calling its `onProgress` or `onEnd`.
 */
export function createFakeAudio(deviceFiles) {
	const recordings = []
	const playbacks = []
	return {
		recordings,
		playbacks,
		async startRecording(fileId, onProgress) {
			const recording = { status: "recording", onProgress }
			recordings.push(recording)
			deviceFiles.storeFile(
				{ area: "originals", id: fileId },
				{ name: "Recording.aac", mime: "audio/aac" },
				Buffer.from("recorded audio"),
			)
			return { stop: async () => Object.assign(recording, { status: "stopped" }) }
		},
		readRecording: (fileId) => deviceFiles.findFile({ area: "originals", id: fileId }),
		async startPlayback(uri, observer) {
			const playback = {
				status: "playing",
				content: deviceFiles.getContent(uri),
				positionSec: 0,
				...observer,
			}
			playbacks.push(playback)
			return {
				pause: async () => Object.assign(playback, { status: "paused" }),
				resume: async () => Object.assign(playback, { status: "playing" }),
				seekTo: async (positionSec) => Object.assign(playback, { positionSec }),
				stop: async () => Object.assign(playback, { status: "stopped" }),
			}
		},
	}
}

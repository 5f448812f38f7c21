export function createFakeAudio(_deviceFiles) {
	return {}
}

import { PhoneDateTimeInput } from "../../../adapters/phone/PhoneDateTimeInput"
import { PhoneHtmlView } from "../../../adapters/phone/PhoneHtmlView"
import { PhoneTextLink } from "../../../adapters/phone/PhoneTextLink"
import { createFakeAudio } from "./fakeAudio"
import { createFakeNotifier } from "./fakeNotifier"
import { MemoryDeviceFiles } from "./memoryDeviceFiles"
import { MemoryStorage } from "./memoryStorage"

function createConnectivity() {
	const listeners = new Set()
	let isOnline = true
	return {
		subscribe(listener) {
			listeners.add(listener)
			listener(isOnline)
			return () => listeners.delete(listener)
		},
		setIsOnline(value) {
			isOnline = value
			for (const listener of listeners) listener(value)
		},
	}
}

/** Grants each permission on request, unless its name is in `deniedNames`. */
function createPermissions() {
	const deniedNames = new Set()
	const requestedNames = []
	return {
		deniedNames,
		requestedNames,
		openSettings: jest.fn(async () => {}),
		async requestAccess(name) {
			requestedNames.push(name)
			return !deniedNames.has(name)
		},
		async getStatus(name) {
			if (deniedNames.has(name)) return "denied"
			return requestedNames.includes(name) ? "granted" : "undetermined"
		},
	}
}

/** The next picker that opens returns the files passed to `selectFile`. */
function createMediaPicker(deviceFiles) {
	const selectedFiles = []
	const takeFiles = async () => selectedFiles.splice(0)
	return {
		pickFromGallery: takeFiles,
		captureWithCamera: takeFiles,
		pickDocuments: takeFiles,
		selectFile({
			kind = "photo",
			name = "Photo.jpg",
			mime = "image/jpeg",
			content = name,
			...overrides
		} = {}) {
			const file = {
				...deviceFiles.addTemporaryFile({ name, mime }, content),
				kind,
				durationSec: null,
				...overrides,
			}
			selectedFiles.push(file)
			return file
		},
	}
}

/** Test doubles for the parts of a phone that need native code. */
export function createDeviceAdapters() {
	const deviceFiles = new MemoryDeviceFiles()
	return {
		storage: new MemoryStorage(),
		connectivity: createConnectivity(),
		permissions: createPermissions(),
		deviceFiles,
		mediaPicker: createMediaPicker(deviceFiles),
		mediaProcessor: {
			resizePhoto: async ({ uri }) =>
				deviceFiles.addTemporaryFile({ mime: "image/jpeg" }, deviceFiles.getContent(uri)),
			compressVideo: async (video) => video,
		},
		sharing: {
			shareText: jest.fn(async () => "shared"),
			shareFile: jest.fn(async () => {}),
			openFile: jest.fn(async () => {}),
			sharePdf: jest.fn(async () => {}),
			savePhoto: jest.fn(async () => {}),
		},
		notifier: createFakeNotifier(),
		audio: createFakeAudio(deviceFiles),
		DateTimeInput: PhoneDateTimeInput,
		HtmlView: PhoneHtmlView,
		TextLink: PhoneTextLink,
	}
}

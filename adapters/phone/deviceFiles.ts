import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system"
import { toSafeFileName, type LocalFile } from "../../domain/media/localFile"
import type { DeviceFiles, FileKey, StorageArea } from "../deviceFiles"

/** The cache directories where the pickers, and the recorder of 1.1.0, leave the originals of uploads. */
const SOURCE_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker", "Recordings"]
const PARTIAL_EXTENSION = ".partial"

function getAreaDirectory(area: StorageArea): Directory {
	return new Directory(area === "downloads" ? Paths.cache : Paths.document, area)
}

/** Each file has its own directory, so that it keeps the name that other apps show for it. */
function getFileDirectory({ area, id }: FileKey): Directory {
	return new Directory(getAreaDirectory(area), id)
}

function getPartialFile({ area, id }: FileKey): File {
	return new File(getAreaDirectory(area), `${id}${PARTIAL_EXTENSION}`)
}

function deleteDirectory(directory: Directory): void {
	if (directory.exists) directory.delete()
}

function toLocalFile(file: File): LocalFile {
	return { uri: file.uri, name: file.name, mime: file.type, sizeBytes: file.size }
}

/** Empties the directory of `key`. Once the returned file is written, `findFile` finds it. */
export function prepareDestination(key: FileKey, name: string): File {
	const directory = getFileDirectory(key)
	deleteDirectory(directory)
	directory.create({ intermediates: true })
	return new File(directory, toSafeFileName(name))
}

async function moveIntoDirectory(source: File, key: FileKey, name: string): Promise<LocalFile> {
	const destination = prepareDestination(key, name)
	await source.move(destination)
	return toLocalFile(destination)
}

function runWithFileHandle<Result>(
	file: File,
	mode: FileMode,
	operation: (handle: FileHandle) => Result,
): Result {
	const handle = file.open(mode)
	try {
		return operation(handle)
	} finally {
		handle.close()
	}
}

export const phoneDeviceFiles: DeviceFiles = {
	async readBytes(uri, offset, length) {
		return runWithFileHandle(new File(uri), FileMode.ReadOnly, (handle) => {
			handle.offset = offset
			return handle.readBytes(length)
		})
	},
	getSizeBytes: async (uri) => new File(uri).size,
	async findFile(key) {
		const directory = getFileDirectory(key)
		const [file] = directory.exists ? directory.list() : []
		return file instanceof File ? toLocalFile(file) : null
	},
	createWriter(key, { name }) {
		const partialFile = getPartialFile(key)
		partialFile.create({ intermediates: true, overwrite: true })
		return {
			// On iOS, File.write with `append` raises an Objective-C exception when the disk is full.
			append: (bytes) =>
				runWithFileHandle(partialFile, FileMode.Append, (handle) => handle.writeBytes(bytes)),
			commit: () => moveIntoDirectory(partialFile, key, name),
		}
	},
	recoverFile(key, { name }) {
		const partialFile = getPartialFile(key)
		return partialFile.exists ? moveIntoDirectory(partialFile, key, name) : phoneDeviceFiles.findFile(key)
	},
	moveFile: (key, source) => moveIntoDirectory(new File(source.uri), key, source.name),
	deleteFile: async (key) => deleteDirectory(getFileDirectory(key)),
	async clearArea(area, isKept) {
		const directory = getAreaDirectory(area)
		for (const entry of directory.exists ? directory.list() : []) {
			if (!isKept?.(entry.name.replace(PARTIAL_EXTENSION, ""))) entry.delete()
		}
		if (area === "uploads")
			for (const name of SOURCE_DIRECTORY_NAMES) deleteDirectory(new Directory(Paths.cache, name))
	},
}

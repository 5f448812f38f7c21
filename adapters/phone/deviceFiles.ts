import { Directory, File, FileMode, Paths } from "expo-file-system"
import { toSafeFileName, type LocalFile } from "../../domain/media/localFile"
import type { DeviceFiles, FileKey, StorageArea } from "../deviceFiles"

/** Where the pickers leave their copies of the originals that uploads are made from. */
const PICKER_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker"]

function getAreaDirectory(area: StorageArea): Directory {
	return new Directory(area === "uploads" ? Paths.document : Paths.cache, area)
}

/** Each file has its own directory, so that it keeps the name that other apps show for it. */
function getFileDirectory({ area, id }: FileKey): Directory {
	return new Directory(getAreaDirectory(area), id)
}

function deleteDirectory(directory: Directory): void {
	if (directory.exists) directory.delete()
}

function toLocalFile(file: File): LocalFile {
	return { uri: file.uri, name: file.name, mime: file.type, sizeBytes: file.size }
}

async function moveIntoDirectory(source: File, key: FileKey, name: string): Promise<LocalFile> {
	const directory = getFileDirectory(key)
	deleteDirectory(directory)
	directory.create({ intermediates: true })
	const destination = new File(directory, toSafeFileName(name))
	await source.move(destination)
	return toLocalFile(destination)
}

export const phoneDeviceFiles: DeviceFiles = {
	async readBytes(uri, offset, length) {
		const handle = new File(uri).open(FileMode.ReadOnly)
		try {
			handle.offset = offset
			return handle.readBytes(length)
		} finally {
			handle.close()
		}
	},
	getSizeBytes: async (uri) => new File(uri).size,
	async findFile(key) {
		const directory = getFileDirectory(key)
		const [file] = directory.exists ? directory.list() : []
		return file instanceof File ? toLocalFile(file) : null
	},
	createWriter(key, { name }) {
		const partialFile = new File(getAreaDirectory(key.area), `${key.id}.partial`)
		partialFile.create({ intermediates: true, overwrite: true })
		return {
			append: (bytes) => partialFile.write(bytes, { append: true }),
			commit: () => moveIntoDirectory(partialFile, key, name),
		}
	},
	moveFile: (key, source) => moveIntoDirectory(new File(source.uri), key, source.name),
	deleteFile: async (key) => deleteDirectory(getFileDirectory(key)),
	async clearArea(area) {
		deleteDirectory(getAreaDirectory(area))
		if (area === "uploads")
			for (const name of PICKER_DIRECTORY_NAMES) deleteDirectory(new Directory(Paths.cache, name))
	},
}

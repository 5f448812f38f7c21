import { randomUUID } from "node:crypto"

function toUri({ area, id }) {
	return `memory://${area}/${id}`
}

/** One device's file system. */
export class MemoryDeviceFiles {
	files = new Map()
	/** What each uncommitted writer has appended, by URI. */
	partialFiles = new Map()

	storeFile(key, { name, mime }, content) {
		const file = { uri: toUri(key), name, mime, sizeBytes: content.length }
		this.files.set(file.uri, { file, content })
		return file
	}

	/** Adds a file such as a picker returns. */
	addTemporaryFile(description, content) {
		return this.storeFile({ area: "temporary", id: randomUUID() }, description, Buffer.from(content))
	}

	getContent(uri) {
		if (!this.files.has(uri)) throw new Error(`file ${uri} does not exist`)
		return this.files.get(uri).content
	}

	listUris(area) {
		return [...this.files.keys()].filter((uri) => uri.startsWith(toUri({ area, id: "" })))
	}

	async readBytes(uri, offset, length) {
		return this.getContent(uri).subarray(offset, offset + length)
	}

	async getSizeBytes(uri) {
		return this.getContent(uri).length
	}

	async findFile(key) {
		return this.files.get(toUri(key))?.file ?? null
	}

	createWriter(key, description) {
		const parts = []
		this.partialFiles.set(toUri(key), parts)
		return {
			append: (bytes) => parts.push(Buffer.from(bytes)),
			commit: async () => this.commitParts(key, description, parts),
		}
	}

	commitParts(key, description, parts) {
		this.partialFiles.delete(toUri(key))
		return this.storeFile(key, description, Buffer.concat(parts))
	}

	async recoverFile(key, description) {
		const parts = this.partialFiles.get(toUri(key))
		return parts ? this.commitParts(key, description, parts) : this.findFile(key)
	}

	async moveFile(key, source) {
		const file = this.storeFile(key, source, this.getContent(source.uri))
		this.files.delete(source.uri)
		return file
	}

	async deleteFile(key) {
		this.files.delete(toUri(key))
	}

	async clearArea(area, isKept) {
		const prefix = toUri({ area, id: "" })
		for (const files of [this.files, this.partialFiles]) {
			for (const uri of files.keys()) {
				if (uri.startsWith(prefix) && !isKept?.(uri.slice(prefix.length))) files.delete(uri)
			}
		}
	}
}

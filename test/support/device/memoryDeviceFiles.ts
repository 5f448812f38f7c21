import { randomUUID } from "node:crypto"

function toUri({ area, id }) {
	return `memory://${area}/${id}`
}

/** One device's file system. */
export class MemoryDeviceFiles {
	files = new Map()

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
		return {
			append: (bytes) => parts.push(Buffer.from(bytes)),
			commit: async () => this.storeFile(key, description, Buffer.concat(parts)),
		}
	}

	async moveFile(key, source) {
		const file = this.storeFile(key, source, this.getContent(source.uri))
		this.files.delete(source.uri)
		return file
	}

	async deleteFile(key) {
		this.files.delete(toUri(key))
	}

	async clearArea(area) {
		for (const uri of this.listUris(area)) this.files.delete(uri)
	}
}

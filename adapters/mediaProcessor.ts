export interface EncodedFile {
	uri: string
	mime: string
}

/** Each method resolves with a temporary file. */
export interface MediaProcessor {
	/** Re-encodes a photo upright and without metadata. */
	resizePhoto: (photo: EncodedFile, maxDimensionPx: number) => Promise<EncodedFile>
	compressVideo: (video: EncodedFile) => Promise<EncodedFile>
}

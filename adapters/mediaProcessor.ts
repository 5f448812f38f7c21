export interface MediaProcessor {
	/** Re-encodes a photo as an upright JPEG without metadata. Resolves with a temporary file's URI. */
	resizePhoto: (uri: string, maxDimensionPx: number) => Promise<string>
	compressVideo: (video: { uri: string; mime: string }) => Promise<{ uri: string; mime: string }>
}

import { Video } from "react-native-compressor"
import type { MediaProcessor } from "../mediaProcessor"
import { resizePhoto } from "../universal/resizePhoto"

export const phoneMediaProcessor: MediaProcessor = {
	resizePhoto,
	compressVideo: async ({ uri }) => ({
		uri: await Video.compress(uri, { compressionMethod: "auto", maxSize: 1280 }),
		mime: "video/mp4",
	}),
}

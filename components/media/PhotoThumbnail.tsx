import { useState, type ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import { getThumbnailId, type Attachment } from "../../domain/media/attachment"
import { Touchable } from "../ui"
import { MediaImage } from "./MediaImage"
import { PhotoLightbox } from "./PhotoLightbox"

interface PhotoThumbnailProps {
	photo: Attachment
	style?: StyleProp<ViewStyle>
	imageStyle: StyleProp<ViewStyle>
}

/** A single photo that opens in the viewer. */
export function PhotoThumbnail({ photo, style, imageStyle }: PhotoThumbnailProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<Touchable aria-label="View photo" onPress={() => setIsOpen(true)} style={style}>
				<MediaImage fileId={getThumbnailId(photo)} label="" style={imageStyle} />
			</Touchable>
			{isOpen && <PhotoLightbox photos={[photo]} initialIndex={0} onClose={() => setIsOpen(false)} />}
		</>
	)
}

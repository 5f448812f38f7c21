import type { ReactNode } from "react"
import type { Album } from "../../domain/albums/album"
import { formatFullDate } from "../../helpers/formatDate"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSubscription } from "../../hooks/useSubscription"
import { albumSummarySubscription } from "../../services/albums/albumSubscriptions"
import { Column, Text } from "../ui"

interface AlbumHeadingProps {
	album: Album
	/** The photo count when every photo is loaded. It takes precedence over the summary, which can lag. */
	loadedCount: number | undefined
}

export function AlbumHeading({ album, loadedCount }: AlbumHeadingProps): ReactNode {
	const { classId } = useCurrentClass()
	const summary = useSubscription(albumSummarySubscription, { classId, albumId: album.id }).data
	const photoCount = loadedCount ?? summary?.photoCount ?? 0
	const date = formatFullDate(album.date)
	return (
		<Column isFlexible>
			<Text role="heading" variant="heading">
				{album.title}
			</Text>
			<Text variant="detail" color="secondaryText">
				{photoCount === 0 ? date : `${date} · ${formatCount(photoCount, "photo")}`}
			</Text>
		</Column>
	)
}

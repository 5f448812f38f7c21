import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { AlbumCard } from "../../components/albums/AlbumCard"
import { ResultGrid } from "../../components/albums/ResultGrid"
import { UploadBanners } from "../../components/albums/UploadBanners"
import { useUnsentPhotos } from "../../components/albums/useAlbumPhotos"
import { ArchivedEmptyState } from "../../components/ArchivedEmptyState"
import { Button, EmptyState, Screen } from "../../components/ui"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { usePagedSubscription } from "../../hooks/usePagedSubscription"
import { albumsSubscription } from "../../services/albums/albumSubscriptions"

export function AlbumListScreen(): ReactNode {
	const navigation = useNavigation()
	const { classId, className, canEdit, membership } = useCurrentClass()
	const albums = usePagedSubscription(albumsSubscription, { classId })
	const uploads = useUnsentPhotos()
	const handleCreate = (): void => navigation.navigate("AlbumCreate", { classId })

	return (
		<Screen
			title="Album"
			subtitle={className}
			action={
				canEdit && (
					<Button label="New" accessibilityLabel="New album" icon="add" isCompact onPress={handleCreate} />
				)
			}
		>
			<ResultGrid
				result={albums}
				columnCount={2}
				gap="md"
				header={uploads.length > 0 && <UploadBanners uploads={uploads} />}
				renderItem={(album) => (
					<AlbumCard
						album={album}
						onPress={() => navigation.navigate("AlbumDetail", { classId, albumId: album.id })}
					/>
				)}
				empty={
					membership.isClassArchived ? (
						<ArchivedEmptyState title="No albums" />
					) : (
						<EmptyState
							icon="images"
							title="No albums yet"
							message={
								canEdit
									? "Share the day's photos with this class's families, and no one else."
									: "Photos from the class will appear here."
							}
							action={canEdit ? { label: "Create an album", onPress: handleCreate } : undefined}
						/>
					)
				}
			/>
		</Screen>
	)
}

import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Album } from "../../domain/albums/album"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSheets } from "../../hooks/useSheets"
import { IconButton } from "../ui"

interface AlbumMenuButtonProps {
	album: Album
	/** Called after the teacher has confirmed the deletion. */
	onDelete: () => void
}

export function AlbumMenuButton({ album, onDelete }: AlbumMenuButtonProps): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const { showMenu, showConfirmation } = useSheets()

	function handleDelete(): void {
		showConfirmation({
			title: "Delete this album?",
			message: `“${album.title}” and all of its photos are deleted for everyone.`,
			confirmLabel: "Delete album",
			isDestructive: true,
			onConfirm: onDelete,
		})
	}

	function handlePress(): void {
		showMenu({
			title: "Album options",
			actions: [
				{
					label: "Rename or change date",
					icon: "pencil",
					onPress: () => navigation.navigate("AlbumEdit", { classId, albumId: album.id }),
				},
				{ label: "Delete", icon: "trash", isDestructive: true, onPress: handleDelete },
			],
		})
	}

	return <IconButton icon="ellipsis-horizontal" label="Album options" onPress={handlePress} />
}

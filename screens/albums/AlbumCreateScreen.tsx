import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { AlbumForm } from "../../components/albums/AlbumForm"
import { Screen } from "../../components/ui"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function AlbumCreateScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className } = useCurrentClass()

	function handleSaved(albumId: string): void {
		// The teacher may have left while the request was pending.
		if (navigation.isFocused()) navigation.dispatch(StackActions.replace("AlbumDetail", { classId, albumId }))
	}

	return (
		<Screen title="New album" subtitle={className}>
			<AlbumForm album={null} onSaved={handleSaved} />
		</Screen>
	)
}

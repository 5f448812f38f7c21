import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { User } from "../../domain/auth/user"
import { useFilePicker, type FileSource } from "../../hooks/useFilePicker"
import { useOperation } from "../../hooks/useOperation"
import { useSheets, type SheetAction } from "../../hooks/useSheets"
import { useIsOnline } from "../../hooks/useStore"
import { showToast } from "../../lib/toast"
import { setProfilePhoto } from "../../services/auth/profile"
import { Avatar, Button, Card } from "../ui"

/** Shows the profile photo and saves a change to it at once. */
export function ProfilePhotoEditor({ profile }: { profile: User }): ReactNode {
	const { showMenu } = useSheets()
	const pickFiles = useFilePicker()
	const isOnline = useIsOnline()
	const save = useOperation(setProfilePhoto, {
		onSuccess: (_output, photo) => showToast(photo ? "Photo updated" : "Photo removed"),
	})

	async function handlePick(source: FileSource): Promise<void> {
		const [photo] = await pickFiles(source)
		if (photo) save.run(photo)
	}

	function handlePress(): void {
		const actions: SheetAction[] = [
			{ label: "Take a photo", icon: "camera", onPress: () => void handlePick("photoCamera") },
			{ label: "Choose a photo", icon: "images", onPress: () => void handlePick("photoGallery") },
		]
		if (profile.photoFileId)
			actions.push({
				label: "Remove photo",
				icon: "trash",
				isDestructive: true,
				onPress: () => save.run(null),
			})
		showMenu({ title: "Profile photo", actions })
	}

	return (
		<Card style={styles.card}>
			<Avatar id={profile.id} name={profile.displayName} photoFileId={profile.photoFileId} size={112} />
			<Button
				label={profile.photoFileId ? "Change photo" : "Add photo"}
				icon="camera"
				variant="secondary"
				isCompact
				isLoading={save.isPending}
				isDisabled={!isOnline}
				onPress={handlePress}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { alignItems: "center" } })

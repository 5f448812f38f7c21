import { useRef, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet, type TextInput, type TextInputKeyPressEvent } from "react-native"
import { z } from "zod"
import { messageTextSchema } from "../../domain/chat/message"
import type { ThreadScope } from "../../domain/chat/thread"
import { theme } from "../../helpers/theme"
import { useSheets } from "../../hooks/useSheets"
import { showFailureToast } from "../../lib/toast"
import { Column, IconButton, Row, TextField } from "../ui"
import { useHasTwoPanes } from "./useHasTwoPanes"
import { useMessageDraft } from "./useMessageDraft"
import { useMessageSender } from "./useMessageSender"

// A phone's key event has only `key`, so it never matches. Safari reports the Enter that confirms an IME
// composition with isComposing false and keyCode 229.
const sendKeySchema = z.object({
	keyCode: z.literal(13),
	shiftKey: z.literal(false),
	isComposing: z.literal(false),
})

export function Composer({ scope }: { scope: ThreadScope }): ReactNode {
	const inputRef = useRef<TextInput>(null)
	const { showMenu } = useSheets()
	const hasTwoPanes = useHasTwoPanes()
	const { enqueueMessage, enqueuePhotos, isPreparingPhotos } = useMessageSender(scope)
	const { value: draft = "", setValue: setDraft } = useMessageDraft(scope)
	const { data: text, error } = messageTextSchema.safeParse(draft)

	function handleSend(): void {
		if (!text) return
		enqueueMessage({ text, photo: null }).catch((enqueueError: unknown) => {
			setDraft(draft)
			showFailureToast(enqueueError)
		})
		setDraft("")
		inputRef.current?.focus()
	}

	function handleKeyPress(event: TextInputKeyPressEvent): void {
		if (!hasTwoPanes || !sendKeySchema.safeParse(event.nativeEvent).success) return
		event.preventDefault()
		handleSend()
	}

	function handlePhotoMenu(): void {
		showMenu({
			title: "Send a photo",
			actions: [
				{ label: "Take a photo", icon: "camera", onPress: () => void enqueuePhotos("photoCamera") },
				{ label: "Choose from gallery", icon: "images", onPress: () => void enqueuePhotos("photoGallery") },
			],
		})
	}

	return (
		<Row gap="sm" align="flex-end">
			{isPreparingPhotos ? (
				<ActivityIndicator
					aria-label="Preparing photos"
					color={theme.colors.primary}
					style={styles.spinner}
				/>
			) : (
				<IconButton
					icon="camera"
					label="Add a photo"
					color="primary"
					background="primaryTint"
					onPress={handlePhotoMenu}
				/>
			)}
			<Column isFlexible>
				<TextField
					ref={inputRef}
					label="Message"
					isLabelHidden
					placeholder="Message"
					multiline
					autoFocus={hasTwoPanes}
					value={draft}
					error={error?.issues[0]?.message}
					onChangeText={setDraft}
					onKeyPress={handleKeyPress}
					style={styles.input}
				/>
			</Column>
			<IconButton
				icon="send"
				label="Send"
				color="inverseText"
				background="primary"
				isDisabled={!text}
				onPress={handleSend}
			/>
		</Row>
	)
}

const styles = StyleSheet.create({
	input: {
		minHeight: theme.touchTargetSize,
		maxHeight: 132,
		paddingVertical: 10,
		borderRadius: theme.touchTargetSize / 2,
	},
	spinner: { width: theme.touchTargetSize, height: theme.touchTargetSize },
})

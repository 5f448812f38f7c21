import { useNavigation } from "@react-navigation/native"
import { union } from "es-toolkit"
import type { ReactNode } from "react"
import { useController, useFormContext } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { appendPhrase, NOTE_LISTS, type NoteListName } from "../../domain/notes/noteList"
import type { NoteContent } from "../../domain/notes/progressNote"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Chip, ChipScroller, Field, FormTextField, IconButton, Row } from "../ui"
import { useNoteList } from "./useNoteList"

/** The subject and text of the enclosing note form, with the phrases that add to the text. */
export function NoteTextFields({ isAutoFocused = false }: { isAutoFocused?: boolean }): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const { control, getValues, setValue, formState } = useFormContext<NoteContent>()
	const { field: areaField } = useController({ control, name: "area" })
	const areas = useNoteList("areas").data ?? NOTE_LISTS.areas.defaultEntries
	const phrases = useNoteList("phrases").data ?? []
	const editList = (listName: NoteListName): void => navigation.navigate("NoteLists", { classId, listName })

	function insertPhrase(phrase: string): void {
		setValue("text", appendPhrase(getValues("text"), phrase), { shouldValidate: true })
	}

	return (
		<>
			<Field label="Subject">
				<Row gap="sm" canWrap>
					{union(areas, [formState.defaultValues?.area ?? areaField.value, areaField.value]).map((area) => (
						<Chip
							key={area}
							label={area}
							isSelected={area === areaField.value}
							onPress={() => areaField.onChange(area)}
						/>
					))}
					<IconButton
						icon="pencil"
						label="Edit subjects"
						color="secondaryText"
						background="neutralTint"
						onPress={() => editList("areas")}
					/>
				</Row>
			</Field>
			<FormTextField
				control={control}
				name="text"
				label="Note"
				placeholder="What did you notice?"
				multiline
				autoFocus={isAutoFocused}
				style={styles.text}
			/>
			<View style={styles.phrases}>
				<ChipScroller>
					{phrases.map((phrase) => (
						<View key={phrase} style={styles.phrase}>
							<Chip role="button" icon="add" label={phrase} onPress={() => insertPhrase(phrase)} />
						</View>
					))}
					<Chip role="button" icon="pencil" label="Edit phrases" onPress={() => editList("phrases")} />
				</ChipScroller>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	text: { minHeight: 112 },
	// Extends the scroller to the edges of the card, whose padding is wider than the page gutter.
	phrases: { marginHorizontal: theme.spacing.lg - theme.spacing.card },
	phrase: { maxWidth: 240 },
})

import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useController, useFormContext } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { appendPhrase, type NoteListName } from "../../domain/notes/noteList"
import type { NoteContent } from "../../domain/notes/progressNote"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { Chip, ChipScroller, Field, FormTextField, IconButton, Row } from "../ui"
import { useNoteList } from "./useNoteList"

interface NoteTextFieldsProps {
	areas: string[]
	placeholder?: string
	isAutoFocused?: boolean
}

/** The subject and text of the enclosing note form, with the phrases that add to the text. */
export function NoteTextFields({
	areas,
	placeholder,
	isAutoFocused = false,
}: NoteTextFieldsProps): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const { control, getValues, setValue } = useFormContext<NoteContent>()
	const { field: areaField, fieldState: areaState } = useController({ control, name: "area" })
	const phrases = useNoteList("phrases").data ?? []
	const editList = (listName: NoteListName): void => navigation.navigate("NoteLists", { classId, listName })

	function insertPhrase(phrase: string): void {
		setValue("text", appendPhrase(getValues("text"), phrase), { shouldValidate: true })
	}

	return (
		<>
			<Field label="Subject" error={areaState.error?.message} focusRef={areaField.ref}>
				<Row gap="sm" canWrap>
					{areas.map((area) => (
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
				placeholder={placeholder}
				multiline
				autoFocus={isAutoFocused}
				style={styles.text}
			/>

			<ChipScroller>
				{phrases.map((phrase) => (
					<View key={phrase} style={styles.phrase}>
						<Chip role="button" icon="add" label={phrase} onPress={() => insertPhrase(phrase)} />
					</View>
				))}
				<Chip role="button" icon="pencil" label="Edit phrases" onPress={() => editList("phrases")} />
			</ChipScroller>
		</>
	)
}

const styles = StyleSheet.create({
	text: { minHeight: 112 },
	phrase: { maxWidth: 240 },
})

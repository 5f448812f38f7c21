import { attempt } from "es-toolkit/util/attempt"
import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { getFailureMessage } from "../../domain/failures"
import type { ParsedRoster } from "../../domain/roster/import/parsedRoster"
import { parseRosterText } from "../../domain/roster/import/parseRosterText"
import { toLoggedFailure } from "../../helpers/toLoggedFailure"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useFilePicker } from "../../hooks/useFilePicker"
import { useOperation } from "../../hooks/useOperation"
import { parsePickedRoster } from "../../services/roster/rosterOperations"
import { useClassInvite } from "../classes/useClassInvite"
import { Banner, Button, Card, Field, FormBody, OnlineButton, TextField } from "../ui"

interface RosterSourceFormProps {
	text: string
	isRosterEmpty: boolean
	onChangeText: (text: string) => void
	onParsed: (roster: ParsedRoster) => void
}

export function RosterSourceForm({
	text,
	isRosterEmpty,
	onChangeText,
	onParsed,
}: RosterSourceFormProps): ReactNode {
	const { classId, className } = useCurrentClass()
	const { data: invite, isExpired } = useClassInvite(classId)
	const pickFiles = useFilePicker()
	const [textError, setTextError] = useState<string>()
	const fileImport = useOperation(parsePickedRoster, { isFailureInline: true, onSuccess: onParsed })

	function handleTextChange(nextText: string): void {
		setTextError(undefined)
		onChangeText(nextText)
	}

	function handlePreview(): void {
		if (text.trim() === "") return setTextError("Paste or type the names, or choose a file")
		const [error, roster] = attempt(() => parseRosterText(text))
		if (roster) onParsed(roster)
		else setTextError(getFailureMessage(toLoggedFailure(error)))
	}

	async function handleChooseFile(): Promise<void> {
		const [file] = await pickFiles("documents")
		if (file) fileImport.run({ classId, file })
	}

	return (
		<FormBody failure={fileImport.failure} footer={<Button label="Preview" onPress={handlePreview} />}>
			{isRosterEmpty && invite && !isExpired && (
				<Banner
					tone="success"
					icon="checkmark-circle"
					title={`${className} is ready`}
					message={`Add your students, and parents can join with the code ${invite.code}.`}
				/>
			)}
			<Card>
				<TextField
					label="Paste your class list"
					hint="One student on each line. Numbers are optional."
					placeholder={"1. First student\n2. Second student\n3. Third student"}
					value={text}
					error={textError}
					multiline
					autoCapitalize="words"
					autoCorrect={false}
					onChangeText={handleTextChange}
					style={styles.listInput}
				/>
			</Card>
			<Card>
				<Field
					label="Or import a file"
					hint="Excel (.xlsx), CSV or TSV, up to 1 MB. Only names and numbers are kept."
				>
					<OnlineButton
						label="Choose a file"
						icon="document-attach"
						variant="secondary"
						offlineAction="import a file"
						isLoading={fileImport.isPending}
						onPress={() => void handleChooseFile()}
					/>
				</Field>
			</Card>
		</FormBody>
	)
}

const styles = StyleSheet.create({ listInput: { height: 190 } })

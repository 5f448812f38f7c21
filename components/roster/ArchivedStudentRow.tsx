import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import type { Student } from "../../domain/roster/student"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { PurgeStudentButton } from "../lifecycle/PurgeStudentButton"
import { Avatar, Button, Column, ListRow, Row } from "../ui"
import { useStudentRestore } from "./useStudentArchive"

export function ArchivedStudentRow({ student }: { student: Student }): ReactNode {
	const { id, name, number } = student
	const { classId, canEdit } = useCurrentClass()
	const restore = useStudentRestore()
	return (
		<>
			<ListRow title={name} subtitle={`No. ${number}`} leading={<Avatar id={id} name={name} />} />
			{canEdit && (
				<Row gap="sm" style={styles.actions}>
					<Column isFlexible>
						<Button
							label="Restore"
							accessibilityLabel={`Restore ${name}`}
							icon="arrow-undo-outline"
							variant="secondary"
							isCompact
							isLoading={restore.isPending}
							onPress={() => restore.run({ classId, studentId: id })}
						/>
					</Column>
					<Column isFlexible>
						<PurgeStudentButton student={student} />
					</Column>
				</Row>
			)}
		</>
	)
}

const styles = StyleSheet.create({ actions: { paddingBottom: theme.spacing.lg } })

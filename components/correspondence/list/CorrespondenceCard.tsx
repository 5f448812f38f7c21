import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { isFormClosed, type Correspondence } from "../../../domain/correspondence/correspondence"
import { findSubmissionStatus, isAnsweredFor } from "../../../domain/correspondence/submissionStatus"
import { getDueStatus, TYPE_APPEARANCES } from "../../../helpers/correspondence/formatCorrespondence"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { useStudents } from "../../../hooks/useStudents"
import { useSubscription } from "../../../hooks/useSubscription"
import { submissionSummarySubscription } from "../../../services/correspondence/correspondenceSubscriptions"
import { Card, Column, Icon, ProgressBar, Row, Tag, Text } from "../../ui"
import { TypeBadge } from "../TypeBadge"
import { useStudentSubmissions } from "../useCorrespondence"

interface FormProps {
	form: Correspondence
}

function StatusRow({ form, children }: FormProps & { children: ReactNode }): ReactNode {
	const dueStatus = getDueStatus(form, useCurrentClass().timeZone, useNow())
	return (
		<Row gap="sm" justify="space-between" canWrap>
			{children}
			<Tag icon="time-outline" {...dueStatus} />
		</Row>
	)
}

function MissingProgress({ form }: FormProps): ReactNode {
	return (
		<StatusRow form={form}>
			<Text variant="detail" color="secondaryText">
				Answers haven't loaded
			</Text>
		</StatusRow>
	)
}

function ClassProgress({ form }: FormProps): ReactNode {
	const { classId } = useCurrentClass()
	const { data: students, failure: rosterFailure } = useStudents()
	const { data: summary, failure } = useSubscription(submissionSummarySubscription, {
		classId,
		correspondenceId: form.id,
	})
	if (failure ?? rosterFailure) return <MissingProgress form={form} />
	const submittedCount = students?.filter(({ id }) => summary?.studentIds.includes(id)).length ?? 0
	return (
		<>
			<ProgressBar fraction={submittedCount / (students?.length ?? 0)} label="Students with an answer" />
			<StatusRow form={form}>
				<Text variant="label">
					{students && summary !== undefined && `${submittedCount}/${students.length} submitted`}
				</Text>
			</StatusRow>
		</>
	)
}

function FamilyProgress({ form }: FormProps): ReactNode {
	const { membership } = useCurrentClass()
	const { data: students, failure: rosterFailure } = useStudents()
	const { data: submissions, failure } = useStudentSubmissions(membership)
	const unansweredColor = isFormClosed(form, useNow()) ? "secondaryText" : "primary"
	if (failure ?? rosterFailure) return <MissingProgress form={form} />
	return (
		<StatusRow form={form}>
			<Column gap="xs" style={styles.studentStatuses}>
				{submissions &&
					students?.map(({ id, label }) => {
						const isAnswered = isAnsweredFor(
							findSubmissionStatus(submissions, form.id, id),
							membership.userId,
						)
						const color = isAnswered ? "success" : unansweredColor
						const status = isAnswered ? "Submitted" : "Not submitted"
						return (
							<Row key={id} gap="xs">
								<Icon name={isAnswered ? "checkmark-circle" : "ellipse-outline"} size={18} color={color} />
								<Text variant="label" color={color}>
									{students.length > 1 ? `${label}: ${status.toLowerCase()}` : status}
								</Text>
							</Row>
						)
					})}
			</Column>
		</StatusRow>
	)
}

export function CorrespondenceCard({ form, onPress }: FormProps & { onPress: () => void }): ReactNode {
	const Progress = useCurrentClass().isTeacher ? ClassProgress : FamilyProgress
	return (
		<Card onPress={onPress}>
			<Row gap="md">
				<TypeBadge type={form.type} />
				<Column isFlexible>
					<Text variant="caption" color="secondaryText">
						{TYPE_APPEARANCES[form.type].label}
						{form.signatureRequired && " · Signature required"}
					</Text>
					<Text variant="heading" numberOfLines={3}>
						{form.title}
					</Text>
				</Column>
			</Row>
			{form.status === "draft" ? (
				<StatusRow form={form}>
					<Text variant="label" color="secondaryText">
						Not published yet
					</Text>
				</StatusRow>
			) : (
				<Progress form={form} />
			)}
		</Card>
	)
}

const styles = StyleSheet.create({ studentStatuses: { maxWidth: "100%" } })

import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { formatGrade } from "../../domain/classes/classDetails"
import type { TransferPreview } from "../../domain/lifecycle/classTransfer"
import { formatCount } from "../../helpers/formatText"
import { useOperation } from "../../hooks/useOperation"
import { acceptTransfer } from "../../services/lifecycle/lifecycleOperations"
import { ClassHeading } from "../classes/ClassHeading"
import { useNewMembership } from "../classes/useNewMembership"
import { Card, FormBody, OnlineButton, Row, Tag } from "../ui"
import { OutcomeCard } from "./OutcomeCard"
import { ACCEPTING_TEACHER_OUTCOMES } from "./outcomes"

export interface TransferAcceptanceProps {
	preview: TransferPreview
	code: string
}

export function TransferAcceptance({ preview, code }: TransferAcceptanceProps): ReactNode {
	const navigation = useNavigation()
	const { waitForMembership, isWaiting } = useNewMembership((classId) =>
		navigation.dispatch(StackActions.replace("ClassHome", { classId })),
	)
	const acceptance = useOperation(acceptTransfer, {
		isFailureInline: true,
		onSuccess: () => waitForMembership(preview.id),
	})

	return (
		<FormBody
			failure={acceptance.failure}
			footer={
				<OnlineButton
					label="Take over class"
					offlineAction="take over this class"
					isLoading={acceptance.isPending || isWaiting}
					onPress={() => acceptance.run({ classId: preview.id, code })}
				/>
			}
		>
			<Card>
				<ClassHeading schoolClass={preview} subtitle={`${preview.school} · ${preview.teacherName}`} />
				<Row gap="sm" canWrap>
					<Tag label={formatCount(preview.studentCount, "student")} icon="people" tone="blue" />
					<Tag label={formatGrade(preview.grade)} icon="school" />
					<Tag label={String(preview.year)} icon="calendar" />
				</Row>
			</Card>
			{ACCEPTING_TEACHER_OUTCOMES.map((outcome) => (
				<OutcomeCard key={outcome.title} {...outcome} />
			))}
		</FormBody>
	)
}

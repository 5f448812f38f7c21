import { useFocusEffect } from "@react-navigation/native"
import { xor } from "es-toolkit/array/xor"
import { notificationAsync, selectionAsync } from "expo-haptics"
import { useCallback, useState } from "react"
import type { AwardRequest } from "../../domain/points/pointAward"
import type { PointDetails } from "../../domain/points/pointEntry"
import type { LabeledStudent } from "../../domain/roster/student"
import { logError } from "../../helpers/logError"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useSession } from "../../hooks/useSession"
import { showFailureToast } from "../../lib/toast"
import { awardPointsWrite } from "../../services/points/outboxWrites"

interface AwardSelection {
	selectedIds: string[]
	/** The award that Undo reverts. */
	lastAward: AwardRequest | null
	setSelectedIds: (studentIds: string[]) => void
	/** Keeps its identity between renders. */
	toggleStudent: (studentId: string) => void
	confirmAward: (awardId: string, details: PointDetails, onQueued: () => void) => void
	clearLastAward: () => void
}

export function useAwardSelection(students: LabeledStudent[]): AwardSelection {
	const { classId } = useCurrentClass()
	const { outbox } = useSession()
	const [tappedIds, setSelectedIds] = useState<string[]>([])
	const [lastAward, setLastAward] = useState<AwardRequest | null>(null)
	const selectedIds = students.map(({ id }) => id).filter((id) => tappedIds.includes(id))

	// Another screen can correct the award, after which this copy would subtract the wrong amount.
	useFocusEffect(useCallback(() => () => setLastAward(null), []))

	const toggleStudent = useCallback((studentId: string) => {
		selectionAsync().catch(logError)
		setSelectedIds((ids) => xor(ids, [studentId]))
	}, [])

	function confirmAward(awardId: string, details: PointDetails, onQueued: () => void): void {
		const award = { ...details, classId, awardId, studentIds: selectedIds, awardedAt: Date.now() }
		outbox.enqueueWrite(awardPointsWrite, awardId, award).then(() => {
			setSelectedIds([])
			setLastAward(award)
			onQueued()
			notificationAsync().catch(logError)
		}, showFailureToast)
	}

	return {
		selectedIds,
		lastAward,
		setSelectedIds,
		toggleStudent,
		confirmAward,
		clearLastAward: () => setLastAward(null),
	}
}

import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { logError } from "../../helpers/logError"
import { usePermissionRequest } from "../../hooks/usePermissionRequest"
import { useSubscription } from "../../hooks/useSubscription"
import { membershipsSubscription } from "../../services/classes/classSubscriptions"

interface NewMembership {
	waitForMembership: (classId: string) => void
	isWaiting: boolean
}

/**
 * Calls `openClass` once the listener delivers the membership of a class that was just created or joined,
 * because class screens deny access until then. A first class also prompts for notifications.
 */
export function useNewMembership(openClass: (classId: string) => void): NewMembership {
	const navigation = useNavigation()
	const requestPermission = usePermissionRequest()
	const memberships = useSubscription(membershipsSubscription, {}).data ?? []
	const [expectedClassId, setExpectedClassId] = useState<string>()
	const deliveredClassId = memberships.find(({ classId }) => classId === expectedClassId)?.classId

	const handleDelivery = useEffectEvent((classId: string) => {
		if (navigation.isFocused()) openClass(classId)
		const activeClassCount = memberships.filter((membership) => !membership.isClassArchived).length
		if (activeClassCount === 1) requestPermission("notifications").catch(logError)
	})

	useEffect(() => {
		if (deliveredClassId) handleDelivery(deliveredClassId)
	}, [deliveredClassId])

	return { waitForMembership: setExpectedClassId, isWaiting: expectedClassId !== undefined }
}

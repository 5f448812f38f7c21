import { useEffect, useRef } from "react"
import { findClassIdsWithLostAccess, type Membership } from "../domain/classes/membership"
import { logError } from "../helpers/logError"
import { profileSubscription } from "../services/auth/profile"
import { endSession } from "../services/auth/session"
import { membershipsSubscription } from "../services/classes/classSubscriptions"
import { evictClassData } from "../services/classes/evictClassData"
import { useAppDispatch } from "./useStore"
import { useSubscription } from "./useSubscription"

/**
 * Removes local data as soon as access to it ends. Other listeners do not report the loss until their
 * documents next change.
 */
export function useAccessEviction(): void {
	const dispatch = useAppDispatch()
	const memberships = useSubscription(membershipsSubscription, {}).data
	const profile = useSubscription(profileSubscription, {})
	const previousMembershipsRef = useRef<Membership[]>([])
	const isAccountDeleted = profile.failure?.reason === "permission-denied"

	useEffect(() => {
		if (!memberships) return
		const classIds = findClassIdsWithLostAccess(previousMembershipsRef.current, memberships)
		previousMembershipsRef.current = memberships
		if (classIds.length > 0) dispatch(evictClassData(classIds)).catch(logError)
	}, [dispatch, memberships])

	useEffect(() => {
		if (isAccountDeleted) dispatch(endSession()).catch(logError)
	}, [dispatch, isAccountDeleted])
}

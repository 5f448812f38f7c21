import type { ReactNode } from "react"
import { getFailureMessage, type Failure } from "../../domain/failures"
import { useAppDispatch } from "../../hooks/useStore"
import { restartFailedListeners } from "../../services/subscriptions/subscription"
import { Banner } from "./Banner"

interface MissingDataBannerProps {
	/** Names the data that is missing. */
	title: string
	failure: Failure | null
}

/** Reports a failed subscription on a screen whose other data has loaded. Renders nothing without a failure. */
export function MissingDataBanner({ title, failure }: MissingDataBannerProps): ReactNode {
	const dispatch = useAppDispatch()
	if (!failure) return null
	if (failure.reason === "offline") {
		return (
			<Banner
				tone="blue"
				icon="cloud-offline"
				title={title}
				message="This will load when you're back online."
			/>
		)
	}
	const action = { label: "Try again", onPress: () => dispatch(restartFailedListeners()) }
	return <Banner title={title} message={getFailureMessage(failure)} action={action} />
}

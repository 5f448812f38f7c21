import type { ReactNode } from "react"
import { formatCount } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useUnsentCount } from "../../hooks/useUnsentCount"
import { Banner } from "../ui"

/** The server rejects an outbox item once its class is transferred or archived. */
export function UnsentItemsBanner(): ReactNode {
	const unsentCount = useUnsentCount(useCurrentClass().classId)
	return (
		unsentCount > 0 && (
			<Banner
				icon="cloud-upload"
				title={`${formatCount(unsentCount, "item hasn't", "items haven't")} been sent`}
				message="Nothing can be sent to a class after it's transferred or archived."
			/>
		)
	)
}

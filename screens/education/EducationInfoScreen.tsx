import type { ReactNode } from "react"
import { EmptyState, Screen } from "../../components/ui"

export function EducationInfoScreen(): ReactNode {
	return (
		<Screen title="Education info">
			<EmptyState
				icon="newspaper"
				title="No articles yet"
				message="Teaching materials and education trends will appear here each month."
			/>
		</Screen>
	)
}

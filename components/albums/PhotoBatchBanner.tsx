import type { ReactNode } from "react"
import { formatFailures } from "../../domain/failures"
import { formatCount } from "../../helpers/formatText"
import { Banner } from "../ui"
import type { PhotoBatchState } from "./usePhotoBatch"

/** The progress of compressing a batch, then the files that were skipped. */
export function PhotoBatchBanner({
	batch: { preparation, failures, dismissFailures },
}: {
	batch: PhotoBatchState
}): ReactNode {
	if (preparation) {
		return (
			<Banner
				tone="blue"
				icon="hourglass"
				title={`Preparing photo ${preparation.index + 1} of ${preparation.fileCount}`}
				message="You can keep using Bellpost."
			/>
		)
	}
	if (failures.length === 0) return null
	return (
		<Banner
			tone="danger"
			title={`${formatCount(failures.length, "photo")} couldn't be added`}
			message={formatFailures(failures)}
			action={{ label: "Dismiss", onPress: dismissFailures }}
		/>
	)
}

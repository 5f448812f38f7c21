import type { ReactNode } from "react"
import { getFailureMessage, type Failure } from "../../domain/failures"
import { Banner } from "./Banner"

/** Renders nothing without a failure. */
export function FailureBanner({ failure }: { failure?: Failure | null }): ReactNode {
	return failure && <Banner tone="danger" title={getFailureMessage(failure)} />
}

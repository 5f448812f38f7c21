import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { AmendmentForm } from "../../components/correspondence/editor/AmendmentForm"
import { useCorrespondence } from "../../components/correspondence/useCorrespondence"
import { ResultView, Screen } from "../../components/ui"
import type { CorrespondenceScope } from "../../domain/correspondence/correspondence"
import { useInitialResult } from "../../hooks/useInitialResult"

export function CorrespondenceAmendScreen({ route }: StaticScreenProps<CorrespondenceScope>): ReactNode {
	const form = useInitialResult(useCorrespondence(route.params.correspondenceId))
	return (
		<Screen title="Update form" subtitle={form.data?.title}>
			<ResultView result={form}>{(data) => <AmendmentForm key={data.id} form={data} />}</ResultView>
		</Screen>
	)
}

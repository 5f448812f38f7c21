import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CorrespondenceEditor } from "../../components/correspondence/editor/CorrespondenceEditor"
import { FormMenuButton } from "../../components/correspondence/results/FormMenuButton"
import { useCorrespondence } from "../../components/correspondence/useCorrespondence"
import { ResultView, Screen } from "../../components/ui"
import type { CorrespondenceScope } from "../../domain/correspondence/correspondence"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useInitialResult } from "../../hooks/useInitialResult"

export function CorrespondenceDraftScreen({ route }: StaticScreenProps<CorrespondenceScope>): ReactNode {
	const { className } = useCurrentClass()

	const form = useInitialResult(useCorrespondence(route.params.correspondenceId))

	return (
		<Screen
			title="Draft"
			subtitle={className}
			action={form.data && <FormMenuButton form={form.data} canDelete />}
		>
			<ResultView result={form}>
				{(data) => (
					<CorrespondenceEditor
						key={data.id}
						correspondenceId={data.id}
						initialContent={data}
						storageName={data.id}
					/>
				)}
			</ResultView>
		</Screen>
	)
}

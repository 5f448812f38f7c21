import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { CorrespondenceEditor } from "../../components/correspondence/editor/CorrespondenceEditor"
import { FormMenuButton } from "../../components/correspondence/results/FormMenuButton"
import { useCorrespondence } from "../../components/correspondence/useCorrespondence"
import { ResultView, Screen } from "../../components/ui"
import type { CorrespondenceScope } from "../../domain/correspondence/correspondence"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useIsOnline } from "../../hooks/useStore"

export function CorrespondenceDraftScreen({ route }: StaticScreenProps<CorrespondenceScope>): ReactNode {
	const { className } = useCurrentClass()
	const isOnline = useIsOnline()
	const form = useCorrespondence(route.params.correspondenceId)
	// The editor copies the draft once, so a saved copy would overwrite edits made on another device.
	const latestForm = form.isLive || !isOnline ? form : { ...form, data: undefined }
	return (
		<Screen
			title="Draft"
			subtitle={className}
			action={form.data && <FormMenuButton form={form.data} canDelete />}
		>
			<ResultView result={latestForm}>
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

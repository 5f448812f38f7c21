import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { FormPreview } from "../../components/correspondence/answer/FormPreview"
import { useCorrespondence } from "../../components/correspondence/useCorrespondence"
import { PageScroll, ResultView, Screen } from "../../components/ui"
import type { CorrespondenceScope } from "../../domain/correspondence/correspondence"

export function CorrespondencePreviewScreen({ route }: StaticScreenProps<CorrespondenceScope>): ReactNode {
	const form = useCorrespondence(route.params.correspondenceId)
	return (
		<Screen title="Preview" subtitle={form.data?.title}>
			<ResultView result={form}>
				{(data) => (
					<PageScroll>
						<FormPreview key={data.id} form={data} />
					</PageScroll>
				)}
			</ResultView>
		</Screen>
	)
}

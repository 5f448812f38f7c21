import type { StaticScreenProps } from "@react-navigation/native"
import { useMemo, type ReactNode } from "react"
import { CorrespondenceEditor } from "../../components/correspondence/editor/CorrespondenceEditor"
import { ResultView, Screen } from "../../components/ui"
import { buildTemplateContent, findTemplate } from "../../domain/correspondence/templates"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function CorrespondenceComposeScreen({
	route,
}: StaticScreenProps<ClassScope & { templateId: string }>): ReactNode {
	const { templateId } = route.params
	const { timeZone, className } = useCurrentClass()
	const template = findTemplate(templateId)
	const content = useMemo(
		() => (template ? buildTemplateContent(template, Date.now(), timeZone) : null),
		[template, timeZone],
	)
	return (
		<Screen title={template?.name ?? "New form"} subtitle={className}>
			<ResultView result={{ data: content, failure: null }}>
				{(data) => (
					<CorrespondenceEditor
						key={templateId}
						correspondenceId={null}
						initialContent={data}
						storageName={`new/${templateId}`}
					/>
				)}
			</ResultView>
		</Screen>
	)
}

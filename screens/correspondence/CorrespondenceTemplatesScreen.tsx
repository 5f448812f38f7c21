import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native"
import type { ReactNode } from "react"
import { TypeBadge } from "../../components/correspondence/TypeBadge"
import { GroupTitle, ListCard, ListRow, PageScroll, Screen } from "../../components/ui"
import {
	BLANK_TEMPLATES,
	READY_TEMPLATES,
	type CorrespondenceTemplate,
} from "../../domain/correspondence/templates"
import type { ClassScope } from "../../domain/schemas"
import { useCurrentClass } from "../../hooks/useCurrentClass"

export function CorrespondenceTemplatesScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const navigation = useNavigation()
	const { classId, className } = useCurrentClass()

	function renderTemplate({ id, name, description, content }: CorrespondenceTemplate): ReactNode {
		return (
			<ListRow
				key={id}
				leading={<TypeBadge type={content.type} />}
				title={name}
				subtitle={description}
				onPress={() =>
					navigation.dispatch(StackActions.replace("CorrespondenceCompose", { classId, templateId: id }))
				}
			/>
		)
	}

	return (
		<Screen title="New form" subtitle={className}>
			<PageScroll>
				<GroupTitle title="Start from a template" />
				<ListCard>{READY_TEMPLATES.map(renderTemplate)}</ListCard>
				<GroupTitle title="Start from a blank form" />
				<ListCard>{BLANK_TEMPLATES.map(renderTemplate)}</ListCard>
			</PageScroll>
		</Screen>
	)
}

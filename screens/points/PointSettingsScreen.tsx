import type { StaticScreenProps } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { formatRecipients } from "../../components/points/formatRecipients"
import { GroupSheet } from "../../components/points/GroupSheet"
import { PresetSheet } from "../../components/points/PresetSheet"
import { usePointPresets, useStudentGroups } from "../../components/points/usePointSettings"
import { SharingTag } from "../../components/students/SharingTag"
import { GroupTitle, IconBadge, ListCard, ListRow, PageScroll, ResultView, Screen } from "../../components/ui"
import { buildNewPreset, type PointPreset } from "../../domain/points/pointPreset"
import type { StudentGroup } from "../../domain/points/studentGroup"
import type { ClassScope } from "../../domain/schemas"
import { formatAmount } from "../../helpers/formatPoints"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStudents } from "../../hooks/useStudents"
import { deriveResult } from "../../hooks/useSubscription"
import { createId } from "../../lib/createId"

function AddRow({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
	return (
		<ListRow
			title={title}
			titleColor="primary"
			leading={<IconBadge icon="add" tone="primary" size={40} />}
			hasChevron={false}
			onPress={onPress}
		/>
	)
}

export function PointSettingsScreen(_props: StaticScreenProps<ClassScope>): ReactNode {
	const { className } = useCurrentClass()
	const students = useStudents()
	const presets = usePointPresets()
	const groups = useStudentGroups()
	const [presetEditor, setPresetEditor] = useState<{ preset: PointPreset; isNew: boolean } | null>(null)
	const [groupEditor, setGroupEditor] = useState<{ group: StudentGroup; isNew: boolean } | null>(null)
	const settings = presets.data &&
		groups.data &&
		students.data && { presets: presets.data, groups: groups.data, students: students.data }

	return (
		<Screen title="Presets and groups" subtitle={className}>
			<ResultView result={deriveResult([presets, groups, students], settings)}>
				{(data) => (
					<PageScroll>
						<GroupTitle title="Presets" />
						<ListCard>
							{data.presets.map((preset) => (
								<ListRow
									key={preset.id}
									title={preset.reason}
									subtitle={formatAmount(preset.amount)}
									leading={
										<IconBadge icon={preset.icon} tone={preset.amount > 0 ? "success" : "danger"} size={40} />
									}
									trailing={<SharingTag shared={preset.shared} />}
									hasChevron={false}
									onPress={() => setPresetEditor({ preset, isNew: false })}
								/>
							))}
							<AddRow
								title="New preset"
								onPress={() =>
									setPresetEditor({ preset: buildNewPreset(createId(), data.presets), isNew: true })
								}
							/>
						</ListCard>
						<GroupTitle title="Groups" />
						<ListCard>
							{data.groups.map((group) => (
								<ListRow
									key={group.id}
									title={group.name}
									subtitle={formatRecipients(group.studentIds, data.students)}
									leading={<IconBadge icon="people" tone="blue" size={40} />}
									onPress={() => setGroupEditor({ group, isNew: false })}
								/>
							))}
							<AddRow
								title="New group"
								onPress={() =>
									setGroupEditor({ group: { id: createId(), name: "", studentIds: [] }, isNew: true })
								}
							/>
						</ListCard>
					</PageScroll>
				)}
			</ResultView>
			{presetEditor && <PresetSheet {...presetEditor} onClose={() => setPresetEditor(null)} />}
			{groupEditor && <GroupSheet {...groupEditor} onClose={() => setGroupEditor(null)} />}
		</Screen>
	)
}

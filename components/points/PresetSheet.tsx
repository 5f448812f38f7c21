import { zodResolver } from "@hookform/resolvers/zod"
import { startCase } from "es-toolkit/string/startCase"
import { useState, type ReactNode } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import { pointDetailsSchema, type PointDetails } from "../../domain/points/pointEntry"
import { presetIconSchema, type PointPreset } from "../../domain/points/pointPreset"
import { theme } from "../../helpers/theme"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useOperation } from "../../hooks/useOperation"
import { savePointPreset } from "../../services/points/pointOperations"
import { Field, IconBadge, Row, Touchable } from "../ui"
import { EditorSheet } from "./EditorSheet"
import { PointDetailsFields } from "./PointDetailsFields"

interface PresetSheetProps {
	preset: PointPreset
	isNew: boolean
	onClose: () => void
}

export function PresetSheet({ preset, isNew, onClose }: PresetSheetProps): ReactNode {
	const { classId } = useCurrentClass()
	const { control, formState, handleSubmit } = useForm<PointDetails>({
		resolver: zodResolver(pointDetailsSchema),
		defaultValues: preset,
	})
	const [icon, setIcon] = useState(preset.icon)
	const save = useOperation(savePointPreset, { isFailureInline: true, onSuccess: onClose })
	const deletionAction = {
		...save,
		label: "Delete preset",
		message: `“${preset.reason}” is removed from your presets. Points already given for it stay.`,
		onPress: () => save.run({ ...preset, classId, isDeleted: true }),
	}

	return (
		<EditorSheet
			title={isNew ? "New preset" : "Edit preset"}
			save={{
				...save,
				onPress: handleSubmit((details) => save.run({ ...preset, ...details, classId, icon })),
			}}
			deletion={isNew ? undefined : deletionAction}
			isDirty={formState.isDirty || icon !== preset.icon}
			onClose={onClose}
		>
			<PointDetailsFields control={control} sharingHint="You can still change this for each award." />
			<Field label="Icon">
				<Row gap="sm" canWrap role="radiogroup">
					{presetIconSchema.options.map((option) => (
						<Touchable
							key={option}
							role="radio"
							aria-label={startCase(option)}
							aria-checked={option === icon}
							onPress={() => setIcon(option)}
							style={[styles.icon, option === icon && styles.selectedIcon]}
						>
							<IconBadge icon={option} tone={option === icon ? "primary" : "neutral"} size={46} />
						</Touchable>
					))}
				</Row>
			</Field>
		</EditorSheet>
	)
}

const styles = StyleSheet.create({
	icon: { borderRadius: theme.radius.pill, borderWidth: 2, borderColor: theme.colors.transparent },
	selectedIcon: { borderColor: theme.colors.primary },
})

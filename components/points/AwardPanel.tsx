import { clamp } from "es-toolkit/math/clamp"
import { useState, type ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { z } from "zod"
import { pointDetailsSchema, type PointDetails } from "../../domain/points/pointEntry"
import type { PointPreset } from "../../domain/points/pointPreset"
import { formatAmount, formatAward } from "../../helpers/formatPoints"
import { theme } from "../../helpers/theme"
import { useBottomInset, useKeyboardOffset } from "../../hooks/useBottomInset"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useStoredValue } from "../../hooks/useStoredValue"
import { createId } from "../../lib/createId"
import { Button, Chip, Column, layoutStyles, Row, SwitchRow, TextField } from "../ui"
import { AmountStepper } from "./AmountStepper"

const MAX_HEIGHT_FRACTION = 0.6
/** With large text, the reason field and its error would push the button out of `MAX_HEIGHT_FRACTION`. */
const MAX_CUSTOM_HEIGHT_FRACTION = 0.85

/** The amount is kept too, so that the reason for a deduction does not return with +1. */
const draftSchema = z.object({ reason: z.string(), amount: z.int() }).nullable()

interface AwardPanelProps {
	title: string
	presets: PointPreset[]
	onConfirm: (awardId: string, details: PointDetails, onQueued: () => void) => void
}

/** The confirm sheet. It is not modal, so the selection can change while it is open. */
export function AwardPanel({ title, presets, onConfirm }: AwardPanelProps): ReactNode {
	const bottomInset = useBottomInset()
	const keyboardOffset = useKeyboardOffset()
	const { height, fontScale } = useWindowDimensions()
	// Fixed at mount, so that a double tap confirms the same award.
	const [awardId] = useState(createId)
	const { classId } = useCurrentClass()
	const { value: draft, setValue: setDraft } = useStoredValue(`drafts/award/${classId}`, draftSchema)
	const customReason = draft?.reason ?? ""
	// Null is the custom reason. Until the teacher chooses, `defaultPreset` applies.
	const [chosenPreset, setChosenPreset] = useState<PointPreset | null>()
	const [amountOverride, setAmountOverride] = useState<number>()
	// Once the teacher has set the switch, choosing a preset no longer changes it.
	const [sharedOverride, setSharedOverride] = useState<boolean>()
	const [isSubmitted, setIsSubmitted] = useState(false)
	const defaultPreset = draft ? null : presets[0]
	const preset = chosenPreset === undefined ? defaultPreset : chosenPreset
	const amount = amountOverride ?? preset?.amount ?? draft?.amount ?? 1
	const shared = sharedOverride ?? preset?.shared ?? false
	const details = pointDetailsSchema.safeParse({ amount, reason: preset?.reason ?? customReason, shared })
	const heightFraction = preset
		? MAX_HEIGHT_FRACTION
		: clamp(MAX_HEIGHT_FRACTION * fontScale, MAX_HEIGHT_FRACTION, MAX_CUSTOM_HEIGHT_FRACTION)

	function handlePresetChange(nextPreset: PointPreset | null): void {
		setChosenPreset(nextPreset)
		setAmountOverride(undefined)
	}

	function updateCustomAward(reason: string, nextAmount: number): void {
		setChosenPreset(null)
		setAmountOverride(nextAmount)
		setDraft(reason.trim() === "" ? null : { reason, amount: nextAmount })
	}

	function handleAmountChange(nextAmount: number): void {
		if (preset) setAmountOverride(nextAmount)
		else updateCustomAward(customReason, nextAmount)
	}

	function handleConfirm(): void {
		setIsSubmitted(true)
		if (details.success) onConfirm(awardId, details.data, () => draft && setDraft(null))
	}

	return (
		<KeyboardStickyView offset={{ opened: keyboardOffset }}>
			<Column
				gap="sm"
				style={[
					layoutStyles.column,
					styles.panel,
					{ maxHeight: height * heightFraction, paddingBottom: bottomInset + theme.spacing.md },
				]}
			>
				<AmountStepper title={title} amount={amount} onChange={handleAmountChange} />
				<ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={styles.presets}>
					<Row canWrap style={styles.chips}>
						{presets.map((option) => (
							<Chip
								key={option.id}
								label={`${option.reason} ${formatAmount(option.amount)}`}
								icon={option.icon}
								isSelected={option.id === preset?.id}
								onPress={() => handlePresetChange(option)}
							/>
						))}
						<Chip
							label="Custom"
							icon="pencil"
							isSelected={!preset}
							onPress={() => handlePresetChange(null)}
						/>
					</Row>
				</ScrollView>
				{!preset && (
					<TextField
						label="Reason"
						isLabelHidden
						placeholder="Reason"
						autoFocus={!draft}
						value={customReason}
						error={isSubmitted ? details.error?.issues[0]?.message : undefined}
						onChangeText={(reason) => updateCustomAward(reason, amount)}
					/>
				)}
				<SwitchRow
					label="Share with parents"
					description={shared ? "Parents will see this" : "Only you will see this"}
					icon={shared ? "eye-outline" : "lock-closed-outline"}
					isOn={shared}
					onChange={setSharedOverride}
				/>
				<Button
					label={`Give ${preset ? formatAward({ ...preset, amount }) : formatAmount(amount)}`}
					onPress={handleConfirm}
				/>
			</Column>
		</KeyboardStickyView>
	)
}

const styles = StyleSheet.create({
	panel: {
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.md,
		borderTopLeftRadius: theme.radius.lg,
		borderTopRightRadius: theme.radius.lg,
		backgroundColor: theme.colors.surface,
		boxShadow: theme.shadows.overlay,
	},
	// The margin and the column gap fit two default presets in a row at a width of 320 pt.
	presets: { minHeight: theme.touchTargetSize, marginRight: -theme.spacing.md },
	chips: { rowGap: theme.spacing.sm, columnGap: 6 },
})

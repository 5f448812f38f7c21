import { useState, type ReactNode } from "react"
import type { IconName } from "../helpers/iconName"
import { BottomSheet, Chip, Row } from "./ui"

interface FilterChipProps {
	title: string
	icon: IconName
	/** The label of the option that turns the filter off. */
	allLabel: string
	options: { id: string; label: string }[]
	selectedId: string | null
	onChange: (selectedId: string | null) => void
}

/** Shows a list's current filter and opens a sheet of its options. */
export function FilterChip({
	title,
	icon,
	allLabel,
	options,
	selectedId,
	onChange,
}: FilterChipProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false)

	function handleSelect(id: string | null): void {
		setIsOpen(false)
		onChange(id)
	}

	return (
		<>
			<Chip
				role="button"
				icon={icon}
				label={options.find(({ id }) => id === selectedId)?.label ?? allLabel}
				isSelected={selectedId !== null}
				onPress={() => setIsOpen(true)}
			/>
			<BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
				<Row gap="sm" canWrap>
					<Chip label={allLabel} isSelected={selectedId === null} onPress={() => handleSelect(null)} />
					{options.map(({ id, label }) => (
						<Chip key={id} label={label} isSelected={id === selectedId} onPress={() => handleSelect(id)} />
					))}
				</Row>
			</BottomSheet>
		</>
	)
}

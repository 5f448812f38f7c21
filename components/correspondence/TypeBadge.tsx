import type { ReactNode } from "react"
import type { CorrespondenceType } from "../../domain/correspondence/correspondence"
import { TYPE_APPEARANCES } from "../../helpers/correspondence/formatCorrespondence"
import { IconBadge } from "../ui"

export function TypeBadge({ type }: { type: CorrespondenceType }): ReactNode {
	const { icon, tone } = TYPE_APPEARANCES[type]
	return <IconBadge icon={icon} tone={tone} />
}

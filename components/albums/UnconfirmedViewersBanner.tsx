import { useNavigation } from "@react-navigation/native"
import { uniqBy } from "es-toolkit"
import type { ReactNode } from "react"
import { formatCount, formatList } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useParentLinks } from "../../hooks/useStudents"
import { Banner } from "../ui"

/** Anyone with the invite code can see the album, so the teacher is told who has not been checked. */
export function UnconfirmedViewersBanner(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const links = (useParentLinks().data ?? []).filter((link) => link.status === "unconfirmed")
	const names = uniqBy(links, (link) => link.parentId).map((link) => link.parentName)
	if (names.length === 0) return null
	return (
		<Banner
			icon="eye"
			title={formatCount(names.length, "unconfirmed parent")}
			message={`${formatList(names)} will see these photos.`}
			action={{ label: "Roster", onPress: () => navigation.navigate("Roster", { classId }) }}
		/>
	)
}

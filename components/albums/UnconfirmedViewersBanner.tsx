import { useNavigation } from "@react-navigation/native"
import { uniqBy } from "es-toolkit/array/uniqBy"
import type { ReactNode } from "react"
import { isLinkUnconfirmed } from "../../domain/roster/linkChanges"
import { formatCount, formatNames } from "../../helpers/formatText"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useParentLinks } from "../../hooks/useStudents"
import { Banner, MissingDataBanner } from "../ui"

/** Anyone with the invite code can see the album, so the teacher is told who has not been checked. */
export function UnconfirmedViewersBanner(): ReactNode {
	const navigation = useNavigation()
	const { classId } = useCurrentClass()
	const { data: allLinks = [], failure } = useParentLinks()
	const links = allLinks.filter(isLinkUnconfirmed)
	const names = uniqBy(links, (link) => link.parentId).map((link) => link.parentName)
	if (failure)
		return <MissingDataBanner title="The list of unconfirmed parents hasn't loaded" failure={failure} />
	if (names.length === 0) return null
	return (
		<Banner
			icon="eye"
			title={formatCount(names.length, "unconfirmed parent")}
			message={`${formatNames(names)} will see these photos.`}
			action={{ label: "Roster", onPress: () => navigation.navigate("Roster", { classId }) }}
		/>
	)
}

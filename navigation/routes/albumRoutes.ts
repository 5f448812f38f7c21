import { AlbumCreateScreen } from "../../screens/albums/AlbumCreateScreen"
import { AlbumDetailScreen } from "../../screens/albums/AlbumDetailScreen"
import { AlbumEditScreen } from "../../screens/albums/AlbumEditScreen"
import { renderTeacherWriteLayout } from "../routeLayouts"

export const albumRoutes = {
	AlbumCreate: {
		screen: AlbumCreateScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/albums/new",
	},
	AlbumDetail: { screen: AlbumDetailScreen, linking: "classes/:classId/albums/:albumId" },
	AlbumEdit: {
		screen: AlbumEditScreen,
		layout: renderTeacherWriteLayout,
		linking: "classes/:classId/albums/:albumId/edit",
	},
}

import { AlbumCreateScreen } from "../../screens/albums/AlbumCreateScreen"
import { AlbumDetailScreen } from "../../screens/albums/AlbumDetailScreen"
import { AlbumEditScreen } from "../../screens/albums/AlbumEditScreen"

export const albumRoutes = {
	AlbumCreate: { screen: AlbumCreateScreen, linking: "classes/:classId/albums/new" },
	AlbumDetail: { screen: AlbumDetailScreen, linking: "classes/:classId/albums/:albumId" },
	AlbumEdit: { screen: AlbumEditScreen, linking: "classes/:classId/albums/:albumId/edit" },
}

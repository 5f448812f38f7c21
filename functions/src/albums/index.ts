export { handleAlbumDeleted } from "./handleAlbumDeleted"
export { handlePhotoWritten } from "./handlePhotoWritten"

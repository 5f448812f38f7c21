export { handleNoteWritten } from "./handleNoteWritten"

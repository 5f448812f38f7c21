export { handleMessageCreated, handleReadCursorWritten, syncThreadWithParentLink } from "./triggers"

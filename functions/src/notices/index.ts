export { handleNoticeReadWritten } from "./handleNoticeReadWritten"
export { handleNoticeWritten } from "./handleNoticeWritten"

export { createClass } from "./createClass"
export { joinClass, previewClass } from "./joinClass"
export { renewInviteCode } from "./renewInviteCode"

export { createClass } from "./createClass"
export { joinClass } from "./joinClass"
export { previewClass } from "./previewClass"
export { renewInviteCode } from "./renewInviteCode"

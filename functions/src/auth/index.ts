export { createUserProfile } from "./createUserProfile"

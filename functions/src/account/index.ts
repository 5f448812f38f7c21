export { handleUserUpdated } from "./handleUserUpdated"

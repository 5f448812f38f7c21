export { awardPoints, deletePointEntries, revokeAward, updatePointEntries } from "./pointCallables"

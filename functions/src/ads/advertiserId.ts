import { hash } from "node:crypto"

const ID_LENGTH = 16

/** Equal for names that differ only in case, spacing or Unicode form. */
export function deriveAdvertiserId(advertiserName: string): string {
	const normalizedName = advertiserName.normalize("NFKC").toLowerCase().replace(/\s/g, "")
	return hash("sha256", normalizedName).slice(0, ID_LENGTH)
}

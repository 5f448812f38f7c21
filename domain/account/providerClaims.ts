import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import { attempt } from "es-toolkit/util/attempt"
import { z } from "zod"
import { displayNameSchema } from "../auth/user"
import { joinNameParts } from "../personName"

export type ProviderClaims = Record<string, unknown>

export const teacherClaimSchema = z.object({
	/** Keys from the top level down. A list, because a claim's own name may contain dots. */
	path: z.array(z.string()).min(1),
	values: z.array(z.union([z.string(), z.number(), z.boolean()])).min(1),
})
type TeacherClaim = z.infer<typeof teacherClaimSchema>

/** Whether the claim at `path` equals one of `values` or, as a list, contains one. */
export function hasTeacherClaim(claims: ProviderClaims, { path, values }: TeacherClaim): boolean {
	const claim = path.reduce<unknown>(
		(parent, key) => (isPlainObject(parent) ? parent[key] : undefined),
		claims,
	)
	return values.some((value) => (Array.isArray(claim) ? claim.includes(value) : claim === value))
}

/** The first candidate that is a valid display name, or "" if there is none. */
export function selectDisplayName(candidates: unknown[]): string {
	return candidates.map((candidate) => displayNameSchema.safeParse(candidate).data).find(Boolean) ?? ""
}

function joinNameClaims(givenName: unknown, familyName: unknown): string {
	return joinNameParts(selectDisplayName([givenName]), selectDisplayName([familyName]))
}

export function getNameFromClaims(claims: ProviderClaims): string {
	return selectDisplayName([
		claims.name,
		joinNameClaims(claims.given_name, claims.family_name),
		claims.nickname,
	])
}

const appleUserSchema = z.object({
	name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
})

/** Apple sends the name only at the first authorization, as JSON in the response's `user` parameter. */
export function getNameFromAppleUser(userJson: string): string {
	const [, user] = attempt(() => appleUserSchema.parse(JSON.parse(userJson)))
	return joinNameClaims(user?.name.firstName, user?.name.lastName)
}

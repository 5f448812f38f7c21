import { getNameFromAppleUser, getNameFromClaims, hasTeacherClaim } from "../../domain/account/providerClaims"
import { isAllowedReturnUrl } from "../../domain/account/signInProtocol"

it.each([
	["bellpost://sign-in-complete", true],
	["https://app.bellpost.test/sign-in-complete", true],
	["http://app.bellpost.test/sign-in-complete", false],
	["https://app.bellpost.test/", false],
	["https://app.bellpost.test/sign-in-complete?next=/", false],
	["https://app.bellpost.test.other.test/sign-in-complete", false],
	["https://app.bellpost.test@other.test/sign-in-complete", false],
	["bellpost://sign-in-complete.other.test", false],
	["other://sign-in-complete", false],
])("isAllowedReturnUrl(%s) is %s", (returnUrl, expected) => {
	expect(isAllowedReturnUrl(returnUrl, ["https://app.bellpost.test/"])).toBe(expected)
})

it.each([
	[{ role: "teacher" }, ["role"], true],
	[{ role: ["member", "teacher"] }, ["role"], true],
	[{ realm: { roles: ["teacher"] } }, ["realm", "roles"], true],
	[{ "https://school.test/role": "teacher" }, ["https://school.test/role"], true],
	[{ role: "student-teacher" }, ["role"], false],
	[{ role: ["student"] }, ["role"], false],
	[{ name: "teacher" }, ["role"], false],
	[{ realm: null }, ["realm", "roles"], false],
])("hasTeacherClaim(%j) at %j is %s", (claims, path, expected) => {
	expect(hasTeacherClaim(claims, { path, values: ["teacher"] })).toBe(expected)
})

it.each([
	[{ name: " Sora Kim ", nickname: "sora" }, "Sora Kim"],
	[{ given_name: "Sora", family_name: "Kim" }, "Sora Kim"],
	[{ given_name: "소라", family_name: "김" }, "김소라"],
	[{ name: "a".repeat(61), given_name: "Sora" }, "Sora"],
	[{ name: " ", nickname: "sora" }, "sora"],
	[{ name: 42 }, ""],
])("getNameFromClaims(%j) is %j", (claims, expected) => {
	expect(getNameFromClaims(claims)).toBe(expected)
})

it.each([
	['{"name":{"firstName":"Sora","lastName":"Kim"}}', "Sora Kim"],
	['{"name":{"firstName":null,"lastName":"Kim"}}', "Kim"],
	["{}", ""],
	["", ""],
])("getNameFromAppleUser(%j) is %j", (userJson, expected) => {
	expect(getNameFromAppleUser(userJson)).toBe(expected)
})

import { buildInvitationDocument, buildInvitationText } from "../../helpers/invitation"
import { buildQrPath } from "../../helpers/qrPath"

const INVITATION = {
	schoolClass: { name: "3-2", school: "<b>Hill</b>", teacherName: "Ms. Park", timeZone: "Asia/Seoul" },
	invite: { code: "K7M4QX", expiresAt: Date.UTC(2027, 1, 5, 20) },
	webAppUrl: "https://bellpost.example/",
}

it("gives the code, the link and the expiry date in the class's time zone", () => {
	expect(buildInvitationText(INVITATION).split("\n")).toEqual([
		"Ms. Park invites you to Class 3-2 on Bellpost.",
		"Join with the code K7M4QX before Feb 6, 2027:",
		"https://bellpost.example/join/K7M4QX",
	])
})

it("prints the QR code of the join link", () => {
	expect(buildInvitationDocument(INVITATION)).toContain(
		buildQrPath("https://bellpost.example/join/K7M4QX").path,
	)
})

it("prints typed markup as text", () => {
	expect(buildInvitationDocument(INVITATION)).toContain("&lt;b&gt;Hill&lt;/b&gt;")
})

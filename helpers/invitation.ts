import { buildJoinUrl, type ClassInvite } from "../domain/classes/inviteCode"
import { formatClassName, type SchoolClass } from "../domain/classes/schoolClass"
import { toCalendarDate } from "../domain/time"
import { BELL_PATH } from "./bellPath"
import { formatFullDate } from "./formatDate"
import { html } from "./html"
import { buildPrintDocument } from "./printDocument"
import { buildQrPath } from "./qrPath"
import { theme } from "./theme"

interface Invitation {
	schoolClass: Pick<SchoolClass, "name" | "school" | "teacherName" | "timeZone">
	invite: ClassInvite
	webAppUrl: string
}

const { colors } = theme
const INVITATION_STYLES = `
.page { text-align: center; }
.brand { margin: 4mm 0 7mm; font-size: 15pt; font-weight: 700; color: ${colors.primary}; }
.brand svg { width: 20pt; vertical-align: -4pt; fill: currentColor; }
h1 { font-size: 24pt; color: ${colors.text}; }
.lead { font-size: 13pt; color: ${colors.secondaryText}; }
.ticket { width: 104mm; margin: 8mm auto; padding: 4mm 6mm 6mm; border: 2pt solid ${colors.primary}; border-radius: 8mm; }
.ticket svg { width: 60mm; }
.code { margin: 0 0 0 0.2em; font-size: 36pt; font-weight: 700; line-height: 1.2; letter-spacing: 0.2em; }
.steps { display: flex; gap: 5mm; margin: 0 0 6mm; padding: 0; list-style: none; }
.steps li { flex: 1; min-width: 0; padding: 5mm 4mm; border-radius: 5mm; background: ${colors.background}; }
.steps b { display: inline-block; width: 26pt; border-radius: 50%; font-size: 14pt; line-height: 26pt; color: ${colors.inverseText}; background: ${colors.primary}; }
.steps h2 { margin: 6pt 0 2pt; }
`

export function formatExpiryDate({
	schoolClass,
	invite,
}: Pick<Invitation, "schoolClass" | "invite">): string {
	return formatFullDate(toCalendarDate(invite.expiresAt, schoolClass.timeZone))
}

export function buildInvitationText({ schoolClass, invite, webAppUrl }: Invitation): string {
	return [
		`${schoolClass.teacherName} invites you to ${formatClassName(schoolClass.name)} on Bellpost.`,
		`Join with the code ${invite.code} before ${formatExpiryDate({ schoolClass, invite })}:`,
		buildJoinUrl(webAppUrl, invite.code),
	].join("\n")
}

/** One A4 page to send home. It names no student. */
export function buildInvitationDocument({ schoolClass, invite, webAppUrl }: Invitation): string {
	const className = formatClassName(schoolClass.name)
	const joinUrl = buildJoinUrl(webAppUrl, invite.code)
	const { path, size } = buildQrPath(joinUrl)
	const steps = [
		["Scan the QR code", "Use your phone's camera, or open Bellpost and tap Join class."],
		["Sign in", "Tap “I'm a parent” and use an account that you already have."],
		["Pick your child", "Enter the invite code if asked, then choose your child's name."],
	]
	const page = html`
		<p class="brand"><svg viewBox="0 0 100 100"><path d="${BELL_PATH}" /></svg> Bellpost</p>
		<h1>Join ${className}</h1>
		<p class="lead">${schoolClass.teacherName} · ${schoolClass.school}</p>
		<p>Read notices, sign forms, see class photos and message the teacher.</p>
		<div class="ticket">
			<svg role="img" aria-label="QR code" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>
			<p class="secondary">Invite code</p>
			<p class="code">${invite.code}</p>
			<p class="secondary">Join before ${formatExpiryDate({ schoolClass, invite })}</p>
		</div>
		<ol class="steps">
			${steps.map(([title, text], index) => html`<li><b>${index + 1}</b><h2>${title}</h2>${text}</li>`)}
		</ol>
		<p>No camera? Go to <strong>${joinUrl}</strong></p>
		<p class="secondary">This code is for the families of this class. Please don't post it online.</p>
	`
	return buildPrintDocument({ title: `${className} invitation`, pages: [page], css: INVITATION_STYLES })
}

import { demoAccounts, type Account } from "../../../dev/accounts/demoAccounts"
import type { CorrespondenceResponse } from "../../../domain/correspondence/response"
import { getResponseRef } from "../../../functions/src/correspondence/references"
import { drawSignature } from "../../browser/signaturePad"
import type { Scene } from "../scene"
import { chainSteps, clickControl, type Step } from "../steps"

const { teacher, parent, secondParent, twinsParent, unconfirmedParent } = demoAccounts
const FORMS = "/classes/class-3-2/correspondence"
const FIRST_GRADE_FORMS = "/classes/class-1-4/correspondence"

function defineScene(name: string, account: Account, path: string, ...steps: Step[]): Scene {
	return {
		name: `correspondence-${account.role}-${name}`,
		account,
		path,
		prepare: chainSteps(...steps),
	}
}

function setAmaraResponseKind(kind: CorrespondenceResponse["kind"]): Promise<unknown> {
	return getResponseRef({ classId: "class-3-2", correspondenceId: "museum-trip", studentId: "amara" }).update(
		{ kind },
	)
}

export const correspondenceScenes: Scene[] = [
	defineScene("list", teacher, FORMS),
	defineScene("list-drafts", teacher, FORMS, clickControl("tab", "Drafts")),
	defineScene("list-closed", teacher, FORMS, clickControl("tab", "Closed")),
	defineScene("templates", teacher, `${FORMS}/new`),
	defineScene("editor-survey", teacher, `${FORMS}/new/trip-consent`),
	defineScene("editor-errors", teacher, `${FORMS}/new/survey`, clickControl("button", "Publish")),
	defineScene("editor-preview", teacher, `${FORMS}/sports-day/edit`, clickControl("tab", "Preview")),
	defineScene("editor-clubs", teacher, `${FORMS}/holiday-workshops/edit`),
	defineScene("editor-slots", teacher, `${FORMS}/final-consultations/edit`),
	defineScene(
		"slot-generator",
		teacher,
		`${FORMS}/new/consultation`,
		clickControl("button", "Add times"),
		clickControl("checkbox", "Tue"),
	),
	defineScene("results-survey", teacher, `${FORMS}/museum-trip`, clickControl("button", /^No: /)),
	defineScene("results-slots", teacher, `${FORMS}/midyear-consultations`, clickControl("button", /^Monday/)),
	defineScene("results-clubs", teacher, `${FORMS}/term-2-clubs`),
	{
		...defineScene("by-student", teacher, `${FORMS}/museum-trip`, clickControl("tab", "By student")),
		setUp: () => setAmaraResponseKind("void"),
		cleanUp: () => setAmaraResponseKind("submission"),
	},
	defineScene("table", teacher, `${FORMS}/museum-trip`, clickControl("tab", "Table")),
	defineScene("export", teacher, `${FORMS}/midyear-consultations`, clickControl("button", "Export")),
	defineScene("options", teacher, `${FORMS}/term-2-clubs`, clickControl("button", "Form options")),
	defineScene("remind", teacher, `${FORMS}/museum-trip`, clickControl("button", "Remind")),
	defineScene("preview", teacher, `${FORMS}/museum-trip/preview`),
	defineScene("amend", teacher, `${FORMS}/term-2-clubs/amend`),
	defineScene("two-parents", teacher, `${FORMS}/museum-trip/students/chloe`),
	defineScene(
		"earlier-answer",
		teacher,
		`${FORMS}/museum-trip/students/chloe`,
		clickControl("button", "Marie Dubois"),
	),
	defineScene("not-submitted", teacher, `${FORMS}/museum-trip/students/ben`),
	defineScene("paper", teacher, `${FORMS}/museum-trip/students/ben/paper`),
	defineScene("list", parent, FORMS),
	defineScene("list-twins", twinsParent, FORMS),
	defineScene("sign", parent, `${FORMS}/museum-trip`, clickControl("radio", "Yes"), drawSignature),
	defineScene(
		"sign-blank",
		parent,
		`${FORMS}/museum-trip`,
		clickControl("radio", "Yes"),
		clickControl("button", "Submit"),
	),
	defineScene("sign-typed", parent, `${FORMS}/museum-trip`, clickControl("button", "Type my name")),
	defineScene(
		"slots",
		parent,
		`${FIRST_GRADE_FORMS}/first-grade-consultations`,
		clickControl("radio", "3:45"),
	),
	defineScene("clubs-twins", twinsParent, `${FORMS}/term-2-clubs`, clickControl("checkbox", "Art studio")),
	defineScene("clubs-not-open", parent, `${FIRST_GRADE_FORMS}/first-grade-clubs`),
	defineScene("replace", secondParent, `${FORMS}/midyear-consultations`),
	defineScene("receipt-booking", parent, `${FORMS}/midyear-consultations`),
	defineScene("receipt-signed", parent, `${FORMS}/photo-consent`),
	defineScene("closed", unconfirmedParent, `${FORMS}/photo-consent`),
]

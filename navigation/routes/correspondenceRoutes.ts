import { CorrespondenceAmendScreen } from "../../screens/correspondence/CorrespondenceAmendScreen"
import { CorrespondenceComposeScreen } from "../../screens/correspondence/CorrespondenceComposeScreen"
import { CorrespondenceDetailScreen } from "../../screens/correspondence/CorrespondenceDetailScreen"
import { CorrespondenceDraftScreen } from "../../screens/correspondence/CorrespondenceDraftScreen"
import { CorrespondencePreviewScreen } from "../../screens/correspondence/CorrespondencePreviewScreen"
import { CorrespondenceTemplatesScreen } from "../../screens/correspondence/CorrespondenceTemplatesScreen"
import { PaperResponseScreen } from "../../screens/correspondence/PaperResponseScreen"
import { ResponseReceiptScreen } from "../../screens/correspondence/ResponseReceiptScreen"
import { StudentResponseScreen } from "../../screens/correspondence/StudentResponseScreen"
import { renderTeacherLayout, renderTeacherWriteLayout } from "../routeLayouts"

const LIST_PATH = "classes/:classId/correspondence"
const FORM_PATH = `${LIST_PATH}/:correspondenceId`
const STUDENT_PATH = `${FORM_PATH}/students/:studentId`

export const correspondenceRoutes = {
	CorrespondenceTemplates: {
		screen: CorrespondenceTemplatesScreen,
		layout: renderTeacherWriteLayout,
		linking: `${LIST_PATH}/new`,
	},
	CorrespondenceCompose: {
		screen: CorrespondenceComposeScreen,
		layout: renderTeacherWriteLayout,
		linking: `${LIST_PATH}/new/:templateId`,
	},
	CorrespondenceDetail: { screen: CorrespondenceDetailScreen, linking: FORM_PATH },
	CorrespondenceDraft: {
		screen: CorrespondenceDraftScreen,
		layout: renderTeacherWriteLayout,
		linking: `${FORM_PATH}/edit`,
	},
	CorrespondenceAmend: {
		screen: CorrespondenceAmendScreen,
		layout: renderTeacherWriteLayout,
		linking: `${FORM_PATH}/amend`,
	},
	CorrespondencePreview: {
		screen: CorrespondencePreviewScreen,
		layout: renderTeacherLayout,
		linking: `${FORM_PATH}/preview`,
	},
	StudentResponse: { screen: StudentResponseScreen, layout: renderTeacherLayout, linking: STUDENT_PATH },
	PaperResponse: {
		screen: PaperResponseScreen,
		layout: renderTeacherWriteLayout,
		linking: `${STUDENT_PATH}/paper`,
	},
	ResponseReceipt: { screen: ResponseReceiptScreen, linking: `${STUDENT_PATH}/revisions/:revisionId` },
}

import { partition } from "es-toolkit/array/partition"
import { sortBy } from "es-toolkit/array/sortBy"
import { unionBy } from "es-toolkit/array/unionBy"
import { isFormClosed, type Correspondence } from "../../../domain/correspondence/correspondence"
import { useCurrentClass } from "../../../hooks/useCurrentClass"
import { useNow } from "../../../hooks/useNow"
import { usePagedSubscription, type PagedResult } from "../../../hooks/usePagedSubscription"
import { useSubscription, type QueryResult } from "../../../hooks/useSubscription"
import {
	closedFormsSubscription,
	currentFormsSubscription,
} from "../../../services/correspondence/correspondenceSubscriptions"

interface FormLists {
	open: QueryResult<Correspondence[]>
	draft: QueryResult<Correspondence[]>
	closed: PagedResult<Correspondence>
}

/** The class's forms by status. An overdue form is listed as closed before the server marks it so. */
export function useFormLists(isIncludingClosed: boolean): FormLists {
	const { classId, canEdit } = useCurrentClass()
	const nowMs = useNow()
	const open = useSubscription(currentFormsSubscription, { classId, status: "open" })
	const draft = useSubscription(currentFormsSubscription, canEdit ? { classId, status: "draft" } : null)
	const closed = usePagedSubscription(closedFormsSubscription, isIncludingClosed ? { classId } : null)
	const [overdueForms, openForms] = partition(open.data ?? [], (form) => isFormClosed(form, nowMs))
	return {
		open: { ...open, data: open.data && sortBy(openForms, ["dueAt"]) },
		draft: { ...draft, data: draft.data && sortBy(draft.data, ["dueAt"]) },
		closed: { ...closed, data: closed.data && unionBy(overdueForms, closed.data, (form) => form.id) },
	}
}

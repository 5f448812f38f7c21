import type { ClassInvite } from "../../domain/classes/inviteCode"
import { buildInvitationDocument, buildInvitationText } from "../../helpers/invitation"
import { useCurrentClass } from "../../hooks/useCurrentClass"
import { useDependencies } from "../../hooks/useDependencies"
import { useOperation } from "../../hooks/useOperation"
import { showFailureToast, showToast } from "../../lib/toast"
import { renewInviteCode } from "../../services/classes/classOperations"

interface InviteActions {
	shareInvite: (invite: ClassInvite) => void
	printInvite: (invite: ClassInvite) => void
	renewInvite: (invite?: ClassInvite | null) => void
	isRenewing: boolean
}

export function useInviteActions(): InviteActions {
	const { classId, className, schoolClass } = useCurrentClass()
	const { sharing, webAppUrl } = useDependencies()
	const renewal = useOperation(renewInviteCode, { onSuccess: () => showToast("Your new code is ready") })

	return {
		shareInvite(invite) {
			sharing.shareText(buildInvitationText({ schoolClass, invite, webAppUrl })).then((outcome) => {
				if (outcome === "copied") showToast("Invitation copied")
			}, showFailureToast)
		},
		printInvite(invite) {
			const html = buildInvitationDocument({ schoolClass, invite, webAppUrl })
			sharing.sharePdf({ name: `${className} invitation`, html }).catch(showFailureToast)
		},
		renewInvite: (invite) => renewal.run({ classId, previousCode: invite?.code ?? null }),
		isRenewing: renewal.isPending,
	}
}

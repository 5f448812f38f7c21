import type { ReactNode } from "react"
import { NameForm } from "../../components/settings/NameForm"
import { ProfilePhotoEditor } from "../../components/settings/ProfilePhotoEditor"
import { ResultView, Screen } from "../../components/ui"
import { useCloseScreen } from "../../hooks/useCloseScreen"
import { useInitialResult } from "../../hooks/useInitialResult"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"

export function ProfileEditScreen(): ReactNode {
	const result = useInitialResult(useSubscription(profileSubscription, {}))
	const closeScreen = useCloseScreen()
	return (
		<Screen title="Profile">
			<ResultView result={result}>
				{(profile) => (
					<NameForm
						profile={profile}
						submitLabel="Save"
						header={<ProfilePhotoEditor profile={profile} />}
						onSaved={() => closeScreen("Profile saved")}
					/>
				)}
			</ResultView>
		</Screen>
	)
}

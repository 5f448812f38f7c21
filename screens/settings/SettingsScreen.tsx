import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ProfileCard } from "../../components/settings/ProfileCard"
import { SignOutRow } from "../../components/settings/SignOutRow"
import { SoundSwitch } from "../../components/settings/SoundSwitch"
import { usePermissionStatuses } from "../../components/settings/usePermissionStatuses"
import {
	Card,
	GroupTitle,
	Icon,
	ListCard,
	ListRow,
	PageScroll,
	PendingState,
	Screen,
	Tag,
} from "../../components/ui"
import { useSubscription } from "../../hooks/useSubscription"
import { profileSubscription } from "../../services/auth/profile"

export function SettingsScreen(): ReactNode {
	const navigation = useNavigation()
	const { data: profile, failure } = useSubscription(profileSubscription, {})
	const deniedCount = Object.values(usePermissionStatuses()).filter((status) => status === "denied").length

	return (
		<Screen title="Settings">
			<PageScroll>
				{profile ? (
					<>
						<ProfileCard profile={profile} onPress={() => navigation.navigate("ProfileEdit")} />
						<Card>
							<SoundSwitch isOn={profile.isSoundEnabled} />
						</Card>
					</>
				) : (
					<PendingState failure={failure} />
				)}
				<GroupTitle title="Privacy" />
				<ListCard>
					<ListRow
						title="Permissions"
						leading={<Icon name="key-outline" size={22} />}
						trailing={deniedCount > 0 && <Tag label={`${deniedCount} off`} tone="warning" />}
						onPress={() => navigation.navigate("Permissions")}
					/>
					<ListRow
						title="How we handle your data"
						leading={<Icon name="shield-checkmark-outline" size={22} />}
						onPress={() => navigation.navigate("DataHandling")}
					/>
					<ListRow
						title="Hidden advertisers"
						leading={<Icon name="eye-off-outline" size={22} />}
						onPress={() => navigation.navigate("HiddenAdvertisers")}
					/>
				</ListCard>
				<GroupTitle title="Help" />
				<ListCard>
					<ListRow
						title="App and device info"
						leading={<Icon name="information-circle-outline" size={22} />}
						onPress={() => navigation.navigate("Diagnostics")}
					/>
				</ListCard>
				<GroupTitle title="Account" />
				<ListCard>
					<SignOutRow />
					<ListRow
						title="Delete my data"
						titleColor="danger"
						leading={<Icon name="trash-outline" size={22} color="danger" />}
						onPress={() => navigation.navigate("DeleteData")}
					/>
				</ListCard>
			</PageScroll>
		</Screen>
	)
}

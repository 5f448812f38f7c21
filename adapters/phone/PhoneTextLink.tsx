import type { ReactNode } from "react"
import { Linking, Text } from "react-native"
import { showFailureToast } from "../../lib/toast"
import type { TextLinkProps } from "../textLink"

export function PhoneTextLink({ url, children }: TextLinkProps): ReactNode {
	return (
		<Text role="link" onPress={() => void Linking.openURL(url).catch(showFailureToast)}>
			{children}
		</Text>
	)
}

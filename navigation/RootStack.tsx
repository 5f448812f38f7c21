import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useIsSignedIn, useIsSignedOut } from "../hooks/useSession"
import { NotificationLinks } from "./NotificationLinks"
import { renderRouteLayout } from "./routeLayouts"
import { albumRoutes } from "./routes/albumRoutes"
import { authRoutes } from "./routes/authRoutes"
import { chatRoutes } from "./routes/chatRoutes"
import { classRoutes } from "./routes/classRoutes"
import { correspondenceRoutes } from "./routes/correspondenceRoutes"
import { educationRoutes } from "./routes/educationRoutes"
import { lifecycleRoutes } from "./routes/lifecycleRoutes"
import { noteRoutes } from "./routes/noteRoutes"
import { noticeRoutes } from "./routes/noticeRoutes"
import { operatorRoutes } from "./routes/operatorRoutes"
import { pointRoutes } from "./routes/pointRoutes"
import { publicRoutes } from "./routes/publicRoutes"
import { recordRoutes } from "./routes/recordRoutes"
import { reportRoutes } from "./routes/reportRoutes"
import { rosterRoutes } from "./routes/rosterRoutes"
import { settingsRoutes } from "./routes/settingsRoutes"

export const RootStack = createNativeStackNavigator({
	// From iOS 26, swipe-back starts anywhere by default and would take drags from a seek bar or signature pad.
	screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
	layout: ({ children }) => <NotificationLinks>{children}</NotificationLinks>,
	screenLayout: renderRouteLayout,
	// A link that arrives while signed out opens after sign-in.
	UNSTABLE_routeNamesChangeBehavior: "lastUnhandled",
	groups: {
		SignedIn: {
			if: useIsSignedIn,
			screens: {
				...classRoutes,
				...rosterRoutes,
				...noticeRoutes,
				...correspondenceRoutes,
				...albumRoutes,
				...chatRoutes,
				...pointRoutes,
				...noteRoutes,
				...recordRoutes,
				...reportRoutes,
				...educationRoutes,
				...operatorRoutes,
				...settingsRoutes,
				...lifecycleRoutes,
			},
		},
		SignedOut: { if: useIsSignedOut, screens: authRoutes },
		Public: { screens: publicRoutes },
	},
})

type RootStackType = typeof RootStack

declare module "@react-navigation/core" {
	// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
	interface RootNavigator extends RootStackType {}
}

import { WelcomeScreen } from "../../screens/auth/WelcomeScreen"

export const authRoutes = {
	Welcome: { screen: WelcomeScreen, linking: "welcome" },
}

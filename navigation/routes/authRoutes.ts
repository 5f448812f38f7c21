import { ParentSignInScreen } from "../../screens/auth/ParentSignInScreen"
import { TeacherSignInScreen } from "../../screens/auth/TeacherSignInScreen"
import { WelcomeScreen } from "../../screens/auth/WelcomeScreen"

export const authRoutes = {
	Welcome: { screen: WelcomeScreen, linking: "welcome" },
	TeacherSignIn: { screen: TeacherSignInScreen, linking: "sign-in/teacher" },
	ParentSignIn: { screen: ParentSignInScreen, linking: "sign-in/parent" },
}

import { createNavigationContainerRef, type ParamListBase } from "@react-navigation/native"

/** For navigation from outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<ParamListBase>()

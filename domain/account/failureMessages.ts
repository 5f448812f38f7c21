export const accountFailureMessages = {
	"popup-blocked": "Your browser blocked the sign-in window. Allow pop-ups for this site and try again.",
}

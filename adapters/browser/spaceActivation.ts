const CONTROL_SELECTOR = "[role=checkbox], [role=radio], [role=switch], [role=tab]"

/** Lets Space press the controls whose ARIA role requires it. react-native-web does so only for buttons. */
export function enableSpaceActivation(): void {
	document.addEventListener("keydown", (event) => {
		const { key, target } = event
		if (key !== " " || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR)) return
		// The default action scrolls the page.
		event.preventDefault()
		if (!event.repeat) target.click()
	})
}

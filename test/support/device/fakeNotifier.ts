import { remove } from "es-toolkit"

/** Records notifications in `shownNotifications`. `tapNotification` also works before the app is rendered. */
export function createFakeNotifier() {
	const shownNotifications = []
	let openHandler = null
	let launchPath = null
	return {
		shownNotifications,
		showNotification: async (notification) => void shownNotifications.push(notification),
		playSound: jest.fn(async () => {}),
		dismissNotification: async (id) => void remove(shownNotifications, (shown) => shown.id === id),
		dismissAll: async () => void shownNotifications.splice(0),
		onOpen(handler) {
			openHandler = handler
			if (launchPath) handler(launchPath)
			launchPath = null
			return () => (openHandler = null)
		},
		tapNotification({ path }) {
			if (openHandler) openHandler(path)
			else launchPath = path
		},
	}
}

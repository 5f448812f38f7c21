import { exportWebApp } from "../../scripts/browser/webApp"

export default async function buildPcApp() {
	exportWebApp()
}

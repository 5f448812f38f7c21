import { screen } from "@testing-library/react-native"
import { createOperator } from "./fixtures"
import { fillField, pressButton, renderAppAs } from "./renderApp"

export async function renderOperatorApp(path) {
	return renderAppAs(await createOperator(), path)
}

export async function fillCampaign(device, name) {
	await fillField("Campaign name", name)
	await fillField("Advertiser", "Otter Lane")
	await fillField("Destination", "https://example.com/swim")
	await fillField("Headline", "Learn to swim")
	await fillField("One line of text", "Small groups.")
	await fillField("Image description", "A swim ring")
	device.mediaPicker.selectFile()
	await pressButton("Choose image")
	await screen.findByText("Replace image")
}

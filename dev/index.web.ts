import { browserLocalPersistence } from "firebase/auth"
import { createBrowserDependencies } from "../adapters/browser/createBrowserDependencies"
import { enableSpaceActivation } from "../adapters/browser/spaceActivation"
import { createEmulatorBackend } from "./emulators/emulatorBackend"
import { PORT_OFFSET_STORAGE_KEY } from "./emulators/ports"
import { registerDevelopmentApp } from "./registerDevelopmentApp"

const portOffset = Number(localStorage.getItem(PORT_OFFSET_STORAGE_KEY))
const backend = createEmulatorBackend({ host: location.hostname, portOffset }, browserLocalPersistence)

enableSpaceActivation()
registerDevelopmentApp(createBrowserDependencies({ ...backend, webAppUrl: location.origin }))

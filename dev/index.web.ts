import { browserLocalPersistence } from "firebase/auth"
import { createBrowserDependencies } from "../adapters/browser/createBrowserDependencies"
import { createEmulatorBackend } from "./emulators/emulatorBackend"
import { PORT_OFFSET_STORAGE_KEY } from "./emulators/ports"
import { registerDevelopmentApp } from "./registerDevelopmentApp"

const portOffset = Number(localStorage.getItem(PORT_OFFSET_STORAGE_KEY))
const backend = createEmulatorBackend({ host: location.hostname, portOffset }, browserLocalPersistence)

registerDevelopmentApp(createBrowserDependencies({ ...backend, webAppUrl: location.origin }))

import { setGlobalOptions } from "firebase-functions"

// Stated explicitly because a Firestore trigger would otherwise deploy to the database's region. It must
// equal EXPO_PUBLIC_FUNCTIONS_REGION.
const FUNCTIONS_REGION = "us-central1"

// For each function. Cloud Run rejects a limit that the region's CPU quota cannot serve.
const MAX_INSTANCE_COUNT = 10

setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT })

import { setGlobalOptions } from "firebase-functions"

// Stated explicitly because a Firestore trigger would otherwise deploy to the database's region. It must
// equal EXPO_PUBLIC_FUNCTIONS_REGION.
const FUNCTIONS_REGION = "us-central1"

setGlobalOptions({ region: FUNCTIONS_REGION })

import type { Scene } from "../scene"
import { albumScenes } from "./albums"
import { authScenes } from "./auth"
import { callScenes } from "./calls"
import { chatScenes } from "./chat"
import { classScenes } from "./classes"
import { correspondenceScenes } from "./correspondence"
import { educationScenes } from "./education"
import { guardScenes } from "./guards"
import { lifecycleScenes } from "./lifecycle"
import { noteScenes } from "./notes"
import { noticeScenes } from "./notices"
import { operatorScenes } from "./operator"
import { partialFailureScenes } from "./partialFailures"
import { pointScenes } from "./points"
import { recordScenes } from "./records"
import { reportScenes } from "./reports"
import { rosterScenes } from "./roster"
import { settingsScenes } from "./settings"

export const scenes: Scene[] = [
	...authScenes,
	...classScenes,
	...rosterScenes,
	...noticeScenes,
	...correspondenceScenes,
	...pointScenes,
	...noteScenes,
	...recordScenes,
	...reportScenes,
	...albumScenes,
	...chatScenes,
	...callScenes,
	...educationScenes,
	...operatorScenes,
	...settingsScenes,
	...lifecycleScenes,
	...guardScenes,
	...partialFailureScenes,
]

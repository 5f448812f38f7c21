import { range } from "es-toolkit"
import { toCalendarDate } from "../../../domain/time"
import { seedAlbum, seedPhotos } from "../builders/albums"
import { DEMO_TIME_ZONE, getDemoInstant, mainDemoClass, secondDemoClass, type DemoClass } from "../demoSchool"
import { drawSchoolScene, type SceneName } from "../illustrations/schoolScenes"
import { createSamplePhoto } from "../sampleFiles"

interface DemoAlbum {
	id: string
	title: string
	dayOffset: number
	scene: SceneName
	photoCount: number
}

const MAIN_CLASS_ALBUMS: DemoAlbum[] = [
	{ id: "fractions", title: "Fraction pizzas", dayOffset: -1, scene: "classroom", photoCount: 3 },
	{ id: "painting", title: "Painting landscapes", dayOffset: -10, scene: "art", photoCount: 5 },
	{ id: "space-week", title: "Space week", dayOffset: -45, scene: "museum", photoCount: 4 },
	{ id: "sports-day", title: "Sports day", dayOffset: -75, scene: "field", photoCount: 12 },
	{ id: "garden-day", title: "Garden day", dayOffset: -140, scene: "garden", photoCount: 3 },
]

const SECOND_CLASS_ALBUMS: DemoAlbum[] = [
	{ id: "library-visit", title: "First library visit", dayOffset: -6, scene: "library", photoCount: 3 },
]

async function seedDemoAlbum(
	demoClass: DemoClass,
	{ id, title, dayOffset, scene, photoCount }: DemoAlbum,
	nowMs: number,
): Promise<void> {
	const createdAt = getDemoInstant(nowMs, dayOffset, "15:30")
	await seedAlbum(demoClass.id, { id, title, createdAt, date: toCalendarDate(createdAt, DEMO_TIME_ZONE) })
	const contents = await Promise.all(
		range(photoCount).map((index) =>
			createSamplePhoto(`${title} ${index + 1}.jpg`, drawSchoolScene(scene, index)),
		),
	)
	await seedPhotos(demoClass.id, id, demoClass.teacher.id, contents)
}

export async function seedDemoAlbums(nowMs: number): Promise<void> {
	await Promise.all([
		...MAIN_CLASS_ALBUMS.map((album) => seedDemoAlbum(mainDemoClass, album, nowMs)),
		...SECOND_CLASS_ALBUMS.map((album) => seedDemoAlbum(secondDemoClass, album, nowMs)),
	])
}

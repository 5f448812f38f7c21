import type { AdReport } from "../../../domain/ads/adReport"
import type { AdCampaign, Booking } from "../../../domain/ads/campaign"
import type { AdCreative } from "../../../domain/ads/creative"
import { AD_IMAGES } from "./adImages"

export interface DemoCreative extends Omit<AdCreative, "id" | "imageFileId"> {
	imageSvg: string
	reasonCounts?: AdReport["reasonCounts"]
}

export interface DemoCampaign
	extends
		Pick<AdCampaign, "id" | "name" | "advertiserName" | "booking">,
		Partial<Pick<AdCampaign, "category" | "state">> {
	/** Days from today to the first and last day. */
	dayOffsets: [number, number]
	/** The impressions delivered up to yesterday. */
	deliveredCount: number
	creatives: DemoCreative[]
}

function buildBooking(impressionGoal: number, cpmMinorUnits: number): Booking {
	return { impressionGoal, cpmMinorUnits, currency: "USD" }
}

export const DEMO_CAMPAIGNS: DemoCampaign[] = [
	{
		id: "reading-boxes",
		name: "Reading boxes",
		advertiserName: "Maple Street Books",
		booking: buildBooking(60_000, 1250),
		dayOffsets: [-20, 9],
		deliveredCount: 41_260,
		creatives: [
			{
				imageSvg: AD_IMAGES.book,
				imageAltText: "An open green book",
				headline: "Monthly reading boxes",
				tagline: "Three books, picked by librarians.",
				callToAction: "Learn more",
			},
			{
				imageSvg: AD_IMAGES.gift,
				imageAltText: "A gift box with a ribbon",
				headline: "Give a year of stories",
				tagline: "A new book box every month.",
				callToAction: "See the boxes",
			},
		],
	},
	{
		id: "science-kits",
		name: "Classroom science kits",
		advertiserName: "Fizzwick Labs",
		category: "materials",
		booking: buildBooking(40_000, 1600),
		dayOffsets: [-14, 6],
		deliveredCount: 19_480,
		creatives: [
			{
				imageSvg: AD_IMAGES.flask,
				imageAltText: "A flask of pink liquid",
				headline: "Your first science kit is free",
				tagline: "Ten experiments in one box.",
				callToAction: "Get a kit",
				reasonCounts: { misleading: 5, broken: 1, other: 1 },
			},
		],
	},
	{
		id: "lunch-boxes",
		name: "Lunch box delivery",
		advertiserName: "Pippin & Rye",
		state: "paused",
		booking: buildBooking(25_000, 1100),
		dayOffsets: [-6, 4],
		deliveredCount: 12_140,
		creatives: [
			{
				imageSvg: AD_IMAGES.apple,
				imageAltText: "A red apple",
				headline: "Packed lunches, delivered",
				tagline: "At your door before breakfast.",
				callToAction: "See the menu",
				reasonCounts: { broken: 2 },
			},
		],
	},
	{
		id: "nature-camp",
		name: "Holiday camp sign-up",
		advertiserName: "Owl Hollow Camps",
		booking: buildBooking(50_000, 1400),
		dayOffsets: [12, 41],
		deliveredCount: 0,
		creatives: [
			{
				imageSvg: AD_IMAGES.tent,
				imageAltText: "A tent under the moon",
				headline: "A week in the woods",
				tagline: "Day camps for the next school break.",
				callToAction: "See dates",
			},
		],
	},
	{
		id: "music-lessons",
		name: "Trial music lessons",
		advertiserName: "Little Tempo Studio",
		category: "trends",
		state: "draft",
		booking: buildBooking(15_000, 1200),
		dayOffsets: [7, 27],
		deliveredCount: 0,
		creatives: [
			{
				imageSvg: AD_IMAGES.music,
				imageAltText: "Two music notes",
				headline: "Find their instrument",
				tagline: "Try piano, violin and drums in a day.",
				callToAction: "Book a visit",
			},
		],
	},
	{
		id: "swim-lessons",
		name: "Indoor swim lessons",
		advertiserName: "Otter Lane Swim School",
		booking: buildBooking(45_000, 1300),
		dayOffsets: [-62, -21],
		deliveredCount: 45_040,
		creatives: [
			{
				imageSvg: AD_IMAGES.swim,
				imageAltText: "A swim ring on the water",
				headline: "Learn to swim indoors",
				tagline: "Small groups in a warm pool.",
				callToAction: "Find a class",
			},
		],
	},
	{
		id: "write-for-us",
		name: "Call for teaching ideas",
		advertiserName: "Bellpost",
		booking: null,
		dayOffsets: [-45, 3],
		deliveredCount: 8920,
		creatives: [
			{
				imageSvg: AD_IMAGES.bell,
				imageAltText: "A pink bell",
				headline: "Share a lesson that worked",
				tagline: "We publish readers' ideas every month.",
				callToAction: "Send an idea",
			},
		],
	},
]

/** Bellpost's mark, as SVG path data in a 100 × 100 box. */
export const BELL_PATH =
	"M50 8a7 7 0 0 1 7 7v1c11 3 18 13 18 26 0 13 3 19 9 25 3 3 1 8-4 8H20c-5 0-7-5-4-8 6-6 9-12 9-25 0-13 7-23 18-26v-1a7 7 0 0 1 7-7zM38 80h24a12 12 0 0 1-24 0z"

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** A Lehmer generator of numbers between 0 and 1. `seed` is a positive integer. */
export function createSeededRandom(seed) {
	let state = seed
	return () => {
		state = (state * MULTIPLIER) % MODULUS
		return state / MODULUS
	}
}

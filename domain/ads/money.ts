import { z } from "zod"

export const currencySchema = z.enum(["USD", "EUR", "GBP", "KRW", "JPY", "CAD", "AUD"])
export type Currency = z.infer<typeof currencySchema>

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/

/** The ISO 4217 minor unit exponent. */
export function getFractionDigitCount(currency: Currency): number {
	return currency === "KRW" || currency === "JPY" ? 0 : 2
}

/** 1250 in USD becomes "12.50". */
export function toDecimalText(minorUnits: number, currency: Currency): string {
	const digitCount = getFractionDigitCount(currency)
	return (minorUnits / 10 ** digitCount).toFixed(digitCount)
}

/**
 * Parses typed text as an integer scaled by 10 ** `fractionDigitCount`. A comma that does not group
 * thousands is a decimal separator. Returns NaN for any other text, and for excess fraction digits.
 */
export function parseScaledInteger(text: string, fractionDigitCount: number): number {
	const numberText = text.normalize("NFKC").replace(/[\s$€£₩¥]/g, "")
	const decimalText = numberText.replaceAll(",", GROUPED_NUMBER_PATTERN.test(numberText) ? "" : ".")
	const [, whole = "", fraction = ""] = /^(\d*)(?:\.(\d*))?$/.exec(decimalText) ?? []
	if (whole + fraction === "" || fraction.length > fractionDigitCount) return NaN
	return Number(whole + fraction.padEnd(fractionDigitCount, "0"))
}

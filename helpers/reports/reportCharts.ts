import { sumBy } from "es-toolkit/math/sumBy"
import {
	getNetAmount,
	listRecentWeeks,
	sortReasons,
	type PointSummary,
} from "../../domain/points/pointSummary"
import { countDaysBetween } from "../../domain/time"
import { formatAmount, formatWeekLabels, formatWeeklyPoints } from "../formatPoints"
import { html, type HtmlContent } from "../html"
import { theme } from "../theme"

const { colors } = theme

const MAX_WEEK_COUNT = 20
const MAX_REASON_COUNT = 8
const PLOT_HEIGHT_PT = 56

export const CHART_STYLES = `
.weeks { display: flex; padding: 0 6pt; text-align: center; font-size: 8pt; line-height: 12pt; }
.week { flex: 1; min-width: 0; max-width: 60pt; white-space: nowrap; }
.week > div { display: flex; flex-direction: column; align-items: center; }
.week .earned { justify-content: flex-end; border-bottom: 1px solid ${colors.chipBorder}; font-weight: 700; }
.week .deducted { color: ${colors.danger}; }
.week i { flex: none; width: 60%; max-width: 22pt; border-radius: 3pt 3pt 0 0; background: ${colors.chartMint}; }
.week .deducted i { border-radius: 0 0 3pt 3pt; background: ${colors.chartCoral}; }
.reasons { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 5pt 24pt; font-size: 9.5pt; }
.reasons p { display: flex; justify-content: space-between; gap: 8pt; margin: 0; overflow-wrap: anywhere; }
.reasons i { display: block; height: 4pt; border-radius: 2pt; }
`

function renderWeekChart(summary: PointSummary, firstWeek: string, lastWeek: string): HtmlContent {
	const fullWeekCount = countDaysBetween(firstWeek, lastWeek) / 7 + 1
	const weeks = listRecentWeeks(summary, lastWeek, Math.min(fullWeekCount, MAX_WEEK_COUNT))
	const labels = formatWeekLabels(weeks)
	const maxEarned = Math.max(...weeks.map((week) => week.earned))
	const maxDeducted = Math.max(...weeks.map((week) => week.deducted))
	const getHeightPt = (amount: number): number => (amount * PLOT_HEIGHT_PT) / (maxEarned + maxDeducted)
	const columns = weeks.map(
		({ earned, deducted }, index) =>
			html`<div class="week">
				<div class="earned" style="height: calc(${getHeightPt(maxEarned)}pt + 14pt)">
					${earned > 0 && earned}<i style="height: ${getHeightPt(earned)}pt"></i>
				</div>
				${
					maxDeducted > 0 &&
					html`<div class="deducted" style="height: calc(${getHeightPt(maxDeducted)}pt + 12pt)">
					<i style="height: ${getHeightPt(deducted)}pt"></i>${deducted > 0 && formatAmount(-deducted)}
				</div>`
				}
				<div>${labels[index]}</div>
			</div>`,
	)
	return html`<div class="unbroken">
		<h2>Points by week ${fullWeekCount > MAX_WEEK_COUNT && `(last ${MAX_WEEK_COUNT} weeks)`}</h2>
		<div class="weeks" role="img" aria-label="${formatWeeklyPoints(weeks)}">${columns}</div>
	</div>`
}

function renderReasonChart(summary: PointSummary): HtmlContent {
	const reasons = sortReasons(summary).map((reason) => ({ label: reason.key, amount: getNetAmount(reason) }))
	if (reasons.length > MAX_REASON_COUNT) {
		const otherReasons = reasons.splice(MAX_REASON_COUNT - 1)
		reasons.push({ label: "Other reasons", amount: sumBy(otherReasons, (reason) => reason.amount) })
	}
	const maxMagnitude = Math.max(1, ...reasons.map(({ amount }) => Math.abs(amount)))
	const bars = reasons.map(({ label, amount }) => {
		const style = `width: ${(100 * Math.abs(amount)) / maxMagnitude}%; background: ${amount < 0 ? colors.chartCoral : colors.chartMint}`
		return html`<div><p><bdi>${label}</bdi><b>${formatAmount(amount)}</b></p><i style="${style}"></i></div>`
	})
	return html`<div class="unbroken">
		<h2>Points by reason</h2>
		<div class="reasons">${bars}</div>
	</div>`
}

/** Empty when the summary has no points. */
export function renderPointCharts(summary: PointSummary): HtmlContent {
	const firstWeek = summary.weeks[0]
	const lastWeek = summary.weeks.at(-1)
	return (
		firstWeek &&
		lastWeek && [renderWeekChart(summary, firstWeek.key, lastWeek.key), renderReasonChart(summary)]
	)
}

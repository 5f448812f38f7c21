import type { Correspondence } from "../../../domain/correspondence/correspondence"
import type { StudentResult } from "../../../helpers/correspondence/studentResults"

export interface ResultsProps {
	form: Correspondence
	results: StudentResult[]
}

import { useState, type ReactNode } from "react"
import { ClassCodeForm } from "../../components/classes/ClassCodeForm"
import {
	TransferAcceptance,
	type TransferAcceptanceProps,
} from "../../components/lifecycle/TransferAcceptance"
import { Screen } from "../../components/ui"
import { TRANSFER_CODE_LENGTH, transferCodeInputSchema } from "../../domain/lifecycle/classTransfer"
import { previewTransfer } from "../../services/lifecycle/lifecycleOperations"

function AcceptTransferSteps(): ReactNode {
	const [lookup, setLookup] = useState<TransferAcceptanceProps>()
	if (lookup) return <TransferAcceptance {...lookup} />
	return (
		<ClassCodeForm
			label="Transfer code"
			instruction="The class's teacher creates this code in Class settings."
			offlineAction="take over a class"
			codeLength={TRANSFER_CODE_LENGTH}
			schema={transferCodeInputSchema}
			findClass={previewTransfer}
			onClassFound={(preview, code) => setLookup({ preview, code })}
		/>
	)
}

export function AcceptTransferScreen(): ReactNode {
	return (
		<Screen title="Take over a class">
			<AcceptTransferSteps />
		</Screen>
	)
}

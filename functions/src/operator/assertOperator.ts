import type { User } from "../../../domain/auth/user"
import { AppError } from "../../../domain/failures"

export function assertOperator({ id, isOperator }: User): void {
	if (!isOperator) throw new AppError("permission-denied", `user ${id} is not an operator`)
}

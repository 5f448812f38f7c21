import type { Locks } from "../locks"

export const browserLocks: Locks = { runExclusive: async (name, task) => navigator.locks.request(name, task) }

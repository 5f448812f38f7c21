/** One device's AsyncStorage. Set `isFull` to make writes fail. */
export class MemoryStorage {
	entries = new Map()
	isFull = false

	getItem = async (key) => this.entries.get(key) ?? null
	getAllKeys = async () => [...this.entries.keys()]
	multiGet = async (keys) => keys.map((key) => [key, this.entries.get(key) ?? null])
	removeItem = async (key) => void this.entries.delete(key)
	multiRemove = async (keys) => keys.forEach((key) => this.entries.delete(key))
	setItem = async (key, value) => {
		if (this.isFull) throw new Error("database or disk is full")
		this.entries.set(key, value)
	}
}

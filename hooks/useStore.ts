import { useDispatch, useSelector, useStore } from "react-redux"
import { selectIsOnline } from "../store/connectivitySlice"
import type { AppDispatch, AppStore, RootState } from "../store/createAppStore"

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
export const useAppSelector = useSelector.withTypes<RootState>()
export const useAppStore = useStore.withTypes<AppStore>()

export function useIsOnline(): boolean {
	return useAppSelector(selectIsOnline)
}

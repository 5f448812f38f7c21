import type { ReactElement } from "react"
import { ClassProvider } from "../components/classes/ClassProvider"
import { ActiveClassGuard, OperatorGuard, RoleGuard } from "./RouteGuards"

interface RouteLayoutProps {
	route: { params?: object }
	children: ReactElement
}

/**
 * The default layout: a route with a `classId` parameter renders inside that class. A route's own `layout`
 * replaces the default, so the role layouts call this one.
 */
export function renderRouteLayout({ route: { params }, children }: RouteLayoutProps): ReactElement {
	if (!params || !("classId" in params)) return children
	const classId = String(params.classId)
	return (
		<ClassProvider key={classId} classId={classId}>
			{children}
		</ClassProvider>
	)
}

export function renderTeacherLayout(props: RouteLayoutProps): ReactElement {
	return <RoleGuard requiredRole="teacher">{renderRouteLayout(props)}</RoleGuard>
}

export function renderParentLayout(props: RouteLayoutProps): ReactElement {
	return <RoleGuard requiredRole="parent">{renderRouteLayout(props)}</RoleGuard>
}

/** For a screen that only writes, and so has no use in an archived class. */
export function renderTeacherWriteLayout({ route, children }: RouteLayoutProps): ReactElement {
	return renderTeacherLayout({ route, children: <ActiveClassGuard>{children}</ActiveClassGuard> })
}

export function renderParentWriteLayout({ route, children }: RouteLayoutProps): ReactElement {
	return renderParentLayout({ route, children: <ActiveClassGuard>{children}</ActiveClassGuard> })
}

export function renderOperatorLayout({ children }: RouteLayoutProps): ReactElement {
	return <OperatorGuard>{children}</OperatorGuard>
}

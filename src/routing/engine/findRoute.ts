import type { Job } from "@/jobs/job";
import type { RoutingRequest, RoutingResult } from "@/routing/engine/types";

/** The quickest route by the isochrone method. Throws `InputError` for a malformed request. */
export function* findRoute(request: RoutingRequest): Job<RoutingResult> {
  throw new Error(`Routing for ${request.polar.name} is not built yet`);
}

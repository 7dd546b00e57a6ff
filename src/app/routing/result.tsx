export { RoutingResultSheet as default } from "@/routing/components/RoutingResultSheet";

export { RoutingSheet as default } from "@/routing/components/RoutingSheet";

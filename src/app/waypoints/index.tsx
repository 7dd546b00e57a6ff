export { WaypointsSheet as default } from "@/routes/components/WaypointsSheet";

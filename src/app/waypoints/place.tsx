export { WaypointFormSheet as default } from "@/routes/components/WaypointFormSheet";

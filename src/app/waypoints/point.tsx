export { WaypointSheet as default } from "@/routes/components/WaypointSheet";

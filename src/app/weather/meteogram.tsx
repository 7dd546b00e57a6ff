export { MeteogramSheet as default } from "@/weather/components/MeteogramSheet";

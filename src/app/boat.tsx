export { BoatSheet as default } from "@/boat/components/BoatSheet";

export { PlaceSheet as default } from "@/home/components/PlaceSheet";

export { ChartsHereSheet as default } from "@/charts/components/ChartsHereSheet";

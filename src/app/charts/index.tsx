export { ChartLibrarySheet as default } from "@/charts/components/ChartLibrarySheet";

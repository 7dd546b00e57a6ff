export { ChartSetSheet as default } from "@/charts/components/ChartSetSheet";

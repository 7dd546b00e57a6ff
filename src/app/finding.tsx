export { FindingSheet as default } from "@/charts/components/pick/FindingSheet";

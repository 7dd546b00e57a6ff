export { LayersSheet as default } from "@/home/components/LayersSheet";

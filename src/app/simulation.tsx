export { SimulationSheet as default } from "@/simulation/components/SimulationSheet";

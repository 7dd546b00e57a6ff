export { CreateSheet as default } from "@/home/components/CreateSheet";

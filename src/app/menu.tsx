export { Menu as default } from "@/home/components/Menu";

export { About as default } from "@/home/components/About";

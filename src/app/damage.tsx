export { DamageSheet as default } from "@/files/components/DamageSheet";

export { PurchaseSheet as default } from "@/account/components/PurchaseSheet";

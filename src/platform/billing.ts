export { localBilling as billing } from "@/platform/billingLocal";

export { Shell as default } from "@/home/components/Shell";

/** A sheet opened by a link still has the bare chart to go back to. */
export const unstable_settings = { anchor: "index" };

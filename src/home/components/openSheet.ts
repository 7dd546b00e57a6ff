import { type Href, router } from "expo-router";

/** Opens a sheet from the chart, in place of any that are open. */
export function openSheet(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(href);
}

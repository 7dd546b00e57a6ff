// On Node a secret lasts as long as the process. A browser has no keychain, so there it is kept in
// the storage of the page's own origin.
export { keyValue as secrets } from "@/platform/keyValue";

/** The bare chart. It lives in the layout, so this route is only the absence of a sheet. */
export default function NoSheet() {
  return null;
}

import { type Href, Redirect } from "expo-router";

import { useLibrary } from "@/routes/hooks/useRouteFocus";
import { Sheet } from "@/ui/Sheet";

/** For a link to a record that is not there: waits for the library, then shows the list. */
export function MissingSheet({ list }: { list: Href }) {
  return useLibrary().loaded ? <Redirect href={list} /> : <Sheet title="Loading…" parent={list} />;
}

import { useSnapshot } from "valtio";

import { GENERIC_POLARS } from "@/boat/polar/generic";
import { polarLibrary } from "@/boat/polar/store";

/** Every polar, as the options of a `ChoiceRow`. */
export function usePolarOptions(): { value: string; label: string }[] {
  const { polars } = useSnapshot(polarLibrary);
  return [...polars, ...GENERIC_POLARS].map(({ id, name }) => ({ value: id, label: name }));
}

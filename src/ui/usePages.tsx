import { useState } from "react";

import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const PAGE = 50;

/** For a list that can be too long to draw as rows. `opening` is the row to start at. */
export function usePages(count: number, noun: string, opening = 0) {
  const pages = Math.max(1, Math.ceil(count / PAGE));
  const [asked, setPage] = useState(Math.floor(opening / PAGE));
  const page = Math.min(asked, pages - 1);
  const [first, end] = [page * PAGE, Math.min(count, (page + 1) * PAGE)];
  const turn = (by: number) => () => setPage((page + by + pages) % pages);
  const pager = pages > 1 && (
    <Section>
      <Row title={`${noun} ${first + 1} to ${end} of ${count}`}>
        <IconButton icon="previous" label="Previous page" onPress={turn(-1)} />
        <IconButton icon="next" label="Next page" onPress={turn(1)} />
      </Row>
    </Section>
  );
  return { first, end, pager };
}

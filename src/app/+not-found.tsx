import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";

export default function UnknownLink() {
  return (
    <Sheet title="Not found">
      <EmptyState title="This link leads nowhere" message="Close this sheet to see the chart." />
    </Sheet>
  );
}

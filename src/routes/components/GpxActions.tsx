import { pickAndImport } from "@/files/imports";
import { attempt } from "@/routes/components/attempt";
import { gpxReader } from "@/routes/gpx/reader";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

/** Without `onExport` there is nothing to export yet. */
export function GpxActions({ onExport }: { onExport?: () => unknown }) {
  return (
    <Section>
      <Row icon="import" title="Import GPX" onPress={() => pickAndImport(gpxReader.kind)} />
      {onExport && <Row icon="share" title="Export all as GPX" onPress={() => attempt(onExport)} />}
    </Section>
  );
}

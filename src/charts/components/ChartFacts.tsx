import { Text } from "@/ui/Text";

interface ChartFactsProps {
  name: string;
  /** Empty ones are left out. */
  facts: string[];
  error?: string | null;
  warning?: string | null;
}

export function ChartFacts({ name, facts, error, warning }: ChartFactsProps) {
  return (
    <>
      <Text bold numberOfLines={2}>
        {name}
      </Text>
      {facts.filter(Boolean).map((fact) => (
        <Text key={fact} variant="caption" tone="secondary" tabular>
          {fact}
        </Text>
      ))}
      {!!error && (
        <Text variant="caption" tone="danger">
          Error: {error}
        </Text>
      )}
      {!!warning && (
        <Text variant="caption" tone="warning">
          {warning}
        </Text>
      )}
    </>
  );
}

import { CHART_FORMATS } from "@/charts/formats";
import { askChart } from "@/charts/pick/ask";
import { runJob } from "@/jobs/runner";

CHART_FORMATS.named = {
  *open({ name }) {
    if (name === "broken") throw new Error("It is cut short.");
    return {
      bytes: 1,
      *pick() {
        return name === "empty" ? [] : [{ summary: name }];
      },
    };
  },
};

async function answersOf(...names) {
  const shared = { format: "named", status: "ready", bbox: [-1, -1, 1, 1], coverage: [] };
  const charts = names.map((name) => ({ ...shared, id: name, name, isOverlay: name !== "cell" }));
  const query = { at: { lat: 0, lon: 0 }, scale: 20_000, radiusM: 50 };
  const answer = await runJob(askChart(charts, null, query));
  return answer && [answer, ...answer.overlays].map(({ findings }) => findings[0].summary);
}

test("a tap is answered by the chart and by each overlay with something there", async () => {
  expect(await answersOf("farms", "empty", "broken", "cell")).toEqual(["cell", "farms"]);
  expect(await answersOf("farms")).toEqual(["farms"]);
  expect(await answersOf("empty")).toBeNull();
});

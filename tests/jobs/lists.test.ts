import { filtered, grouped, visitAll, without } from "@/jobs/lists";
import { runJob } from "@/jobs/runner";

const numbers = [...Array(1001).keys()];
const odd = numbers.filter((n) => n % 2);
const even = numbers.filter((n) => n % 2 === 0);

test("a long list is visited in order, a few items a step", () => {
  const seen = [];
  const job = visitAll(numbers, (n) => seen.push(n));
  job.next();
  expect(seen.length).toBeLessThan(200);
  Array.from(job);
  expect(seen).toEqual(numbers);
});

test("filtering, removing and grouping keep the order", async () => {
  expect(await runJob(filtered(numbers, (n) => n % 2))).toEqual(odd);
  expect(await runJob(without(numbers, odd))).toEqual(even);
  expect(await runJob(without(numbers, numbers))).toEqual([]);
  expect([...(await runJob(grouped(numbers, (n) => n % 2))).values()]).toEqual([even, odd]);
});

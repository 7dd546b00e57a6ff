import { featureTables } from "@/files/database";

const FIRST = "CREATE TABLE marks (name TEXT)";
const SECOND = "ALTER TABLE marks ADD colour TEXT DEFAULT 'red'";

test("migrations run once each, a failed one changes nothing, and newer data is refused", async () => {
  await featureTables("marks", [FIRST]).query("INSERT INTO marks VALUES (?)", ["O'Brien's Rock"]);
  await expect(featureTables("marks", [FIRST, `${SECOND}; nonsense`]).ready()).rejects.toThrow(
    "syntax",
  );

  const current = featureTables("marks", [FIRST, SECOND]);
  await current.ready();
  await expect(featureTables("marks", [FIRST]).query("DELETE FROM marks")).rejects.toThrow(
    "newer Fairlead",
  );
  expect(await current.query("SELECT * FROM marks")).toEqual([
    { name: "O'Brien's Rock", colour: "red" },
  ]);
});

test("a write made during another caller's transaction is not rolled back with it", async () => {
  const tables = featureTables("log", ["CREATE TABLE log (line TEXT)"]);
  let other;
  const failing = tables.transaction(async (tx) => {
    await tx.query("INSERT INTO log VALUES ('lost')");
    other = tables.query("INSERT INTO log VALUES ('kept')");
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error("aground");
  });
  await expect(failing).rejects.toThrow("aground");
  await other;
  expect(await tables.query("SELECT line FROM log")).toEqual([{ line: "kept" }]);
});

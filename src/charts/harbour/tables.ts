import { featureTables } from "@/files/database";

/** What is aboard is not here: each chart of the library carries its own entry. */
export const harbourTables = featureTables("harbours", [
  `CREATE TABLE harbour_catalogue (
     id INTEGER PRIMARY KEY, checkedAtMs INTEGER NOT NULL, packed TEXT NOT NULL);
   CREATE TABLE harbour_previews (id TEXT NOT NULL UNIQUE, editionDate TEXT, uri TEXT NOT NULL)`,
]);

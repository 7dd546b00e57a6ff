import { describeBrowser, openApp } from "@tests/support/browser";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

describeBrowser("a weather file's detail", () => {
  describeCorpus("with a real forecast", () => {
    test("the meteogram, table and histogram follow the slider, and the file is managed", async () => {
      const app = await openApp({ at: "/weather", device: "tablet" });
      const { page } = app;
      const sheet = page.getByTestId("sheet");
      const choose = (name) => page.getByRole("radio", { name, exact: true }).click();
      await app.importFile(corpusPath("grib/route-xygrib-gfs-ne-atlantic-10d.grb2"));
      await app.button(/^route-xygrib/).waitFor();
      await page.goto("/weather/meteogram?at=45,-10");
      await app.button("Later").click();
      // From ecCodes: u and v at that grid point, three hours into the run.
      await sheet.getByText("6.3 kn from 047°").waitFor();
      await choose("Table");
      await page.getByRole("row", { name: /^09:00 UTC\s*6\.3\s*047°/ }).waitFor();
      await choose("Meteogram");
      await page.getByRole("img", { name: "Wind plot in kn" }).click();
      await page.locator('[role="slider"][aria-valuetext*="Fri 6 Mar"]').waitFor();

      await page.goto("/weather");
      await app.button(/^route-xygrib/).click();
      await app.button("Rename").click();
      await page.getByLabel("Name", { exact: true }).fill("Biscay");
      await app.button("Save name").click();
      await page.getByRole("heading", { name: "Biscay" }).waitFor();
      const [shared] = await Promise.all([
        page.waitForEvent("download"),
        app.button("Share").click(),
      ]);
      expect(shared.suggestedFilename()).toBe("Biscay.grb");
      await app.button("Delete").click();
      await app.button("Delete file").click({ delay: 450 });
      await page.getByText("Import or download a weather file").waitFor();

      await app.button("Load sample forecast").click();
      await app.button(/^Sample forecast/).click();
      await app.button("Pressure histogram").click();
      await page.getByRole("img", { name: "Pressure histogram" }).click();
      await sheet.getByText(/\d\.\d hPa in 3 h/).waitFor();
    });
  });
});

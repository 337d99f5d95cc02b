// Driving the Import and export screen, for tests and benchmarks.

/** Presses the button whose name starts with `name`. */
export const press = (page, name) =>
  page
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .first()
    .click();

export async function openTransfer(page) {
  await page.getByRole("tab", { name: "Logbook" }).click();
  await press(page, "Import and export");
}

export async function chooseFile(page, action, contents) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, action)]);
  await chooser.setFiles({ name: "my-log", mimeType: "text/plain", buffer: Buffer.from(contents) });
}

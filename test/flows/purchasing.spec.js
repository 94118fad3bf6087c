import { expect, getControl, openApp, pressButton, test } from "./support";
import { pressDevButton } from "./support/standIns";

const BUY_LABEL = "Buy for £4.99";

const getProBadge = (page) => page.getByText("Pro", { exact: true });

async function openUnlock(page, storeMode) {
  await openApp(page, `?store=${storeMode}`);
  await pressButton(page, "Unlock");
}

async function restoreWithCode(page, code) {
  await pressButton(page, "Restore Purchases");
  await page.getByLabel("E-mail code").fill(code);
  await pressButton(page, "Confirm");
}

test("Pro, once bought, is still active after an offline start", async ({
  page,
}) => {
  await openUnlock(page, "success");
  await pressButton(page, BUY_LABEL);
  await expect(getProBadge(page)).toBeVisible();

  await openApp(page, "?store=offline");

  await expect(getProBadge(page)).toBeVisible();
});

test("Restore Purchases and the e-mail code activate Pro on a fresh install", async ({
  page,
}) => {
  await openUnlock(page, "success");
  await restoreWithCode(page, "123456");
  await expect(getProBadge(page)).toBeVisible();
});

test("Restore Purchases says when there is nothing to restore", async ({
  page,
}) => {
  await openUnlock(page, "empty");
  await restoreWithCode(page, "123456");
  await expect(page.getByRole("alert")).toContainText("Nothing to restore");
});

test("a cancelled purchase shows no error and stays on Unlock", async ({
  page,
}) => {
  await openUnlock(page, "cancel");
  await pressButton(page, BUY_LABEL);
  await expect(getControl(page, "button", "Restore Purchases")).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("Buy says that there is no connection when offline", async ({ page }) => {
  await openUnlock(page, "offline");
  await pressButton(page, "Buy");
  await expect(page.getByRole("alert")).toContainText(
    "No connection, try again.",
  );
});

test("a refused purchase shows the store's message", async ({ page }) => {
  await openUnlock(page, "refuse");
  await pressButton(page, BUY_LABEL);
  await expect(page.getByRole("alert")).toContainText(
    "Purchases are not allowed on this account.",
  );
});

test("a slow purchase times out, and its late success still unlocks Pro", async ({
  page,
}) => {
  await page.clock.install();
  await openUnlock(page, "slow");
  await pressButton(page, BUY_LABEL);
  await expect(page.getByRole("progressbar")).toBeVisible();

  await page.clock.fastForward(12_000);

  await expect(page.getByRole("alert")).toContainText(
    "No connection, try again.",
  );
  await expect(getProBadge(page)).toBeVisible();
});

test("a pending purchase unlocks Pro when the store approves it", async ({
  page,
}) => {
  await openUnlock(page, "pending");
  await pressButton(page, BUY_LABEL);
  await expect(page.getByRole("alert")).toContainText("waiting for approval");

  await pressDevButton(page, "An approval");

  await expect(getProBadge(page)).toBeVisible();
});

test("a refund removes Pro", async ({ page }) => {
  await openApp(page, "?pro=1");
  await expect(getProBadge(page)).toBeVisible();

  await pressDevButton(page, "A refund");

  await expect(getControl(page, "button", "Unlock")).toBeVisible();
});
